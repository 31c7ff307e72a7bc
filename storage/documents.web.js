import { delMany, getMany, keys, setMany } from "idb-keyval";

export const documents = {
  getAllKeys: () => keys(),
  async multiGet(names) {
    const values = await getMany(names);
    return names.map((name, index) => [name, values[index]]);
  },
  multiSet: (pairs) => setMany(pairs),
  multiRemove: (names) => delMany(names),
};
