import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The file stays in the cache, since the receiving app may read it after the sheet has closed. */
export async function shareFile({ name, text, mimeType, uti }) {
  sharedFolder().create({ idempotent: true });
  const file = new File(sharedFolder(), name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti });
}

export async function eraseSharedFiles() {
  if (sharedFolder().exists) sharedFolder().delete();
}

function sharedFolder() {
  return new Directory(Paths.cache, "shared");
}
