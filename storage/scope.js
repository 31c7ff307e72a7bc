/**
 * The part of a key-value store (AsyncStorage's interface) whose keys start with `name`. Names use
 * only letters, digits, dots and dashes, so a key is also a safe file name.
 */
export function scoped(store, name) {
  const prefix = `${name}.`;
  const prefixed = (keys) => keys.map((key) => prefix + key);
  return {
    async getAllKeys() {
      const keys = await store.getAllKeys();
      return keys.filter((key) => key.startsWith(prefix)).map((key) => key.slice(prefix.length));
    },
    async multiGet(keys) {
      const pairs = await store.multiGet(prefixed(keys));
      return pairs.map(([key, value]) => [key.slice(prefix.length), value]);
    },
    async multiSet(pairs) {
      if (pairs.length > 0) await store.multiSet(pairs.map(([key, text]) => [prefix + key, text]));
    },
    async multiRemove(keys) {
      if (keys.length > 0) await store.multiRemove(prefixed(keys));
    },
  };
}

/** Every value as [key, value], in key order. One that is not JSON is left out, not removed. */
export async function readAll(store) {
  const pairs = await store.multiGet((await store.getAllKeys()).sort());
  return pairs.flatMap(([key, text]) => {
    try {
      return [[key, JSON.parse(text)]];
    } catch {
      return [];
    }
  });
}

export function writeAll(store, pairs) {
  return store.multiSet(pairs.map(([key, value]) => [key, JSON.stringify(value)]));
}

export async function erase(store, { exceptScope } = {}) {
  const keys = await store.getAllKeys();
  await store.multiRemove(keys.filter((key) => key.split(".")[0] !== exceptScope));
}
