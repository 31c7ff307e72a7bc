import { openedEntrySchema } from "../../domain/schemas/diary.js";
import { seal, unseal } from "./sealing.js";

/** The fields that stand for `content` in an entry or a draft. */
export function sealEntry(content, { version, key }) {
  return { keyVersion: version, ...seal(content, key) };
}

/** { state: "open", content }, or "locked" without the entry's key, or "damaged". Never throws. */
export function openEntry(sealed, keys) {
  const fitting = keys.filter(({ version }) => version === sealed.keyVersion);
  for (const { key } of fitting) {
    const { data: content } = openedEntrySchema.safeParse(unseal(sealed, key));
    if (content) return { state: "open", content };
  }
  return { state: fitting.length > 0 ? "damaged" : "locked" };
}
