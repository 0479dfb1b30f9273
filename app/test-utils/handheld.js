import { randomUUID } from 'node:crypto';
import { createDevice } from '../services/device';
import { createMemoryStorage } from './memoryStorage';
import { SERVER_URL } from './samples';
import { PASSWORD } from './standIn';

/** The real device code on storage in memory, talking to a stand-in. Reuse `storage` to restart it. */
export const deviceOn = (site, storage = createMemoryStorage()) =>
  Object.assign(
    createDevice({ storage, connect: site.connect, newId: randomUUID, defaultServerUrl: SERVER_URL }),
    {
      storage,
    },
  );

export const signInOn = (device, username) =>
  device.signIn({ serverUrl: SERVER_URL, username, password: PASSWORD });
