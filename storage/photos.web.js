import { del, get, keys, set } from "idb-keyval";

const uris = new Map();

export const photos = {
  names: () => keys(),
  formPartOf: (name) => get(name),
  keep: async (name, uri) => set(name, await (await fetch(uri)).blob()),
  write: (name, bytes) => set(name, new Blob([bytes], { type: "image/jpeg" })),

  async uriOf(name) {
    URL.revokeObjectURL(uris.get(name));
    uris.set(name, URL.createObjectURL(await get(name)));
    return uris.get(name);
  },

  async remove(name) {
    await del(name);
    URL.revokeObjectURL(uris.get(name));
    uris.delete(name);
  },
};
