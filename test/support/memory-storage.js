/** An in-memory AsyncStorage. `faults` makes reads of matching keys, or all writes, reject. */
export function createMemoryStorage() {
  const valuesByKey = new Map();
  const faults = { unreadableKeyPattern: null, isFull: false };
  return {
    valuesByKey,
    faults,
    async getItem(key) {
      if (faults.unreadableKeyPattern?.test(key)) throw new Error(`Cannot read "${key}"`);
      return valuesByKey.get(key) ?? null;
    },
    async setItem(key, value) {
      if (faults.isFull) throw new Error("No space left on device");
      valuesByKey.set(key, value);
    },
    getAllKeys: async () => [...valuesByKey.keys()],
    removeItem: async (key) => valuesByKey.delete(key),
    multiRemove: async (keys) => keys.forEach((key) => valuesByKey.delete(key))
  };
}
