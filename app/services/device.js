import { createAppStore } from '../redux/createAppStore';
import { selectSession, sessionSet } from '../redux/sessionSlice';
import { evictCache } from './offline/boundedCache';
import { createDeviceWriter } from './offline/deviceWriter';
import { createServerReads } from './offline/serverReads';
import { SERVER_KEY, SESSION_KEY, keysFor, unpack } from './offline/storedFormat';
import { ignoreCallFailure } from './offline/syncLoop';
import { createWorkspace } from './offline/workspace';

/**
 * One handheld: who is signed in on it, and that user's workspace. Only the server ends a session, so a
 * wrong clock never does.
 */
export function createDevice({ storage, connect, newId, defaultServerUrl, createReads = createServerReads }) {
  const store = createAppStore();
  const makeRoom = () => evictCache(storage);
  // A session that cannot be stored still works until the app closes, and unsent work needs it to.
  const writer = createDeviceWriter({ storage, makeRoom, onFailing() {} });
  const session = () => selectSession(store.getState());
  let workspace = null;

  function stop() {
    workspace?.close();
    workspace = null;
  }

  function endSession(notice) {
    store.dispatch(sessionSet({ serverUrl: session().serverUrl, notice }));
    stop();
    return Promise.allSettled([writer.write(SESSION_KEY, null), makeRoom()]);
  }

  function keepSession({ serverUrl, token, profile }) {
    store.dispatch(sessionSet({ serverUrl, token, profile }));
    return writer.write(SESSION_KEY, { serverUrl, token, profile });
  }

  function onProfile(profile) {
    if (JSON.stringify(profile) !== JSON.stringify(session().profile)) keepSession({ ...session(), profile });
  }

  async function beginSession(begun) {
    stop();
    const opened = createWorkspace({
      store,
      storage,
      newId,
      onProfile,
      session: begun,
      calls: connect(begun),
      reads: createReads(storage, keysFor({ serverUrl: begun.serverUrl, userId: begun.profile.id }).cache),
      onSignedOut: (failure) => endSession(failure.message),
    });
    workspace = opened;
    await opened.load();
    if (workspace !== opened) return;
    await keepSession(begun);
    opened.tryNow();
  }

  return {
    store,
    stop,
    workspace: () => workspace,

    /** Rejects if storage cannot be read, which must never look like having no drafts. */
    async start() {
      const stored = unpack(await storage.getItem(SESSION_KEY));
      if (stored) return beginSession(stored);
      const serverUrl = unpack(await storage.getItem(SERVER_KEY)) ?? defaultServerUrl;
      store.dispatch(sessionSet({ serverUrl }));
    },

    async signIn({ serverUrl, username, password }) {
      const { token, profile } = await connect({ serverUrl }).login({ username, password });
      if (!profile.active) throw new Error('Account disabled, contact your supervisor');
      await writer.write(SERVER_KEY, serverUrl);
      await beginSession({ serverUrl, token, profile });
    },

    signOut() {
      connect(session()).logout().catch(ignoreCallFailure);
      return endSession(null);
    },
  };
}
