/** Gives `remember(key, make)`, which calls `make` for a key that it lacks and forgets the oldest beyond `size`. */
export function boundedCache(size) {
  const entries = new Map();
  return (key, make) => {
    if (!entries.has(key)) {
      if (entries.size >= size) entries.delete(entries.keys().next().value);
      entries.set(key, make());
    }
    return entries.get(key);
  };
}
