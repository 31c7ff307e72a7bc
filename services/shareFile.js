import { File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";

/** The file stays in the cache, since the receiving app may read it after the sheet has closed. */
export async function shareFile({ name, text, mimeType, uti }) {
  const file = new File(Paths.cache, name);
  file.write(text);
  await shareAsync(file.uri, { mimeType, UTI: uti });
}
