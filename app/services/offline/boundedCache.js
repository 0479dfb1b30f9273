import { CACHE_ROOT, entriesUnder } from './storedFormat';

// In characters. The device has about 5 million for all users, and most belong to local work.
const CACHE_ROOM = 1_000_000;
const LARGEST_ENTRY = 300_000;

export async function evictCache(storage) {
  const keys = (await storage.getAllKeys()).filter((key) => key.startsWith(CACHE_ROOT));
  if (keys.length > 0) await storage.multiRemove(keys);
}

/** Storage for one user's cached reads, which drops the oldest written to stay within its room. */
export function createBoundedCache(storage, prefix) {
  let open = true;
  let knownSizes;

  function sizes() {
    knownSizes ??= entriesUnder(storage, prefix).then(
      (entries) => new Map(entries.map(([key, text]) => [key, key.length + text.length])),
    );
    return knownSizes;
  }

  async function removeItem(key) {
    (await sizes()).delete(key);
    await storage.removeItem(prefix + key);
  }

  async function write(key, text) {
    if (text.length > LARGEST_ENTRY) return removeItem(key);
    const held = await sizes();
    held.delete(key);
    held.set(key, key.length + text.length);
    let total = [...held.values()].reduce((sum, size) => sum + size, 0);
    for (const [oldest, size] of held) {
      if (total <= CACHE_ROOM) break;
      total -= size;
      await removeItem(oldest);
    }
    if (open) await storage.setItem(prefix + key, text);
  }

  // The server has all of this, so a cache that cannot be read or written is just a cold one.
  const cold = () => null;
  return {
    getItem: (key) => storage.getItem(prefix + key).catch(cold),
    setItem: (key, text) => write(key, text).catch(cold),
    removeItem: (key) => removeItem(key).catch(cold),
    close() {
      open = false;
    },
  };
}
