const TOTAL_LIMIT = 5_000_000;
const VALUE_LIMIT = 2_000_000;

/**
 * AsyncStorage in memory, with the limits of the tightest platform: 5 MB in all, a value over 2 MB
 * cannot be read back, and `multiSet` is not atomic. `beforeWrite` may throw to fail one write.
 */
function createFakeStorage({ limit = TOTAL_LIMIT } = {}) {
  const values = new Map();

  const storage = {
    values,
    limit,
    beforeWrite: null,
    size: () => [...values].reduce((sum, [key, text]) => sum + key.length + text.length, 0),

    getAllKeys: async () => [...values.keys()],

    async getItem(key) {
      if (values.get(key)?.length > VALUE_LIMIT) throw new Error("The row is too big to read.");
      return values.get(key) ?? null;
    },

    async setItem(key, text) {
      storage.beforeWrite?.(key);
      const growth = text.length - (values.get(key)?.length ?? -key.length);
      if (growth > 0 && storage.size() + growth > storage.limit)
        throw new Error("Storage is full.");
      values.set(key, text);
    },

    async removeItem(key) {
      storage.beforeWrite?.(key);
      values.delete(key);
    },

    multiGet: (keys) => Promise.all(keys.map(async (key) => [key, await storage.getItem(key)])),

    async multiSet(pairs) {
      for (const [key, text] of pairs) await storage.setItem(key, text);
    },

    async multiRemove(keys) {
      for (const key of keys) await storage.removeItem(key);
    },
  };
  return storage;
}

/** All three kinds of storage that a device has. */
export function createFakeDisk() {
  return {
    keyValue: createFakeStorage(),
    documents: createFakeStorage({ limit: Infinity }),
    secrets: createFakeStorage(),
  };
}
