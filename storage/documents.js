import { Directory, File, Paths } from "expo-file-system";

/** Files are found by name each time: the documents folder moves when iOS updates the app. */
export function documentFile(name) {
  return new File(Paths.document, name);
}

/** Storage without AsyncStorage's size limit, behind the same interface. */
export const documents = {
  async getAllKeys() {
    return new Directory(Paths.document).list().map((file) => file.name);
  },
  multiGet(names) {
    return Promise.all(names.map(async (name) => [name, await documentFile(name).text()]));
  },
  async multiSet(pairs) {
    for (const [name, text] of pairs) documentFile(name).write(text);
  },
  async multiRemove(names) {
    for (const file of names.map(documentFile)) if (file.exists) file.delete();
  },
};
