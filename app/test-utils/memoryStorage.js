/** AsyncStorage in memory. `room` is its size in characters, and `unreadable` makes every read fail. */
export function createMemoryStorage() {
  const entries = new Map();
  const used = () => [...entries.values()].reduce((sum, text) => sum + text.length, 0);

  async function read(look) {
    if (storage.unreadable) throw new Error('Storage cannot be read');
    return look();
  }

  const storage = {
    entries,
    used,
    room: Infinity,
    unreadable: false,
    getItem: (key) => read(() => entries.get(key) ?? null),
    getAllKeys: () => read(() => [...entries.keys()]),
    multiGet: (keys) => read(() => keys.map((key) => [key, entries.get(key) ?? null])),
    async setItem(key, text) {
      const growth = text.length - (entries.get(key)?.length ?? 0);
      if (storage.room < Infinity && used() + growth > storage.room) throw new Error('Storage is full');
      entries.set(key, text);
    },
    removeItem: async (key) => void entries.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => entries.delete(key)),
  };
  return storage;
}
