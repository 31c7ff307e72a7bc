import { File, Paths } from "expo-file-system";

import { documentFile, documents } from "./documents";

/** Photos among the documents, where the system never purges them and sign-out erases them. */
export const photos = {
  names: () => documents.getAllKeys(),
  remove: (name) => documents.multiRemove([name]),
  uriOf: async (name) => documentFile(name).uri,
  formPartOf: async (name) => ({ uri: documentFile(name).uri, name, type: "image/jpeg" }),
  keep: (name, uri) => new File(uri).move(documentFile(name), { overwrite: true }),

  // By way of the cache, so that a file cut short never has a photo's name.
  async write(name, bytes) {
    const draft = new File(Paths.cache, name);
    draft.write(new Uint8Array(bytes));
    await photos.keep(name, draft.uri);
  },
};
