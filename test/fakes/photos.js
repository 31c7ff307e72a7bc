/** Photo storage over a fake `documents`. Its temporary addresses are the bytes themselves. */
export function createFakePhotos(documents) {
  return {
    names: documents.getAllKeys,
    remove: documents.removeItem,
    keep: documents.setItem,
    write: documents.setItem,
    uriOf: async (name) => name,
    formPartOf: async (name) => new Blob([await documents.getItem(name)]),
  };
}
