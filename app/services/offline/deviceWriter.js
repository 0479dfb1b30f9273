import { pack } from './storedFormat';

/**
 * Writes what must not be lost. A value that will not fit pushes out the read cache; if it still fails it
 * is held for `retry`, and `onFailing` says so until it lands. AsyncStorage applies writes in call order.
 */
export function createDeviceWriter({ storage, makeRoom, onFailing }) {
  const unwritten = new Map();
  const failed = new Set();

  const put = (key, { value }) => (value ? storage.setItem(key, pack(value)) : storage.removeItem(key));

  async function attempt(key, entry) {
    const isLatest = () => unwritten.get(key) === entry;
    const wasFailing = failed.size > 0;
    let written = true;
    try {
      await put(key, entry).catch(async () => {
        await makeRoom();
        if (isLatest()) await put(key, entry);
      });
    } catch {
      written = false;
    }
    if (!isLatest()) return;
    if (written) unwritten.delete(key);
    failed[written ? 'delete' : 'add'](key);
    if (wasFailing || !written) onFailing(failed.size > 0);
  }

  return {
    /** Stores the value, or removes the key for null. Never rejects. */
    write(key, value) {
      unwritten.set(key, { value });
      return attempt(key, unwritten.get(key));
    },
    isWritten: (key) => !unwritten.has(key),
    retry: () => Promise.all([...failed].map((key) => attempt(key, unwritten.get(key)))),
  };
}
