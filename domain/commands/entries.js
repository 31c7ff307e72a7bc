import { sealedEntrySchema } from "../schemas/entry.js";
import { idOnly, invalidInput } from "../schemas/fields.js";
import { find, saveCommand } from "./helpers/records.js";

export const entryCommands = {
  "entry.save": saveCommand({
    table: "entries",
    fields: sealedEntrySchema,
    defaults: ({ family, issuedAt }) => ({
      familyId: family.id,
      childId: null,
      createdAt: issuedAt,
    }),
    write: saveEntry,
  }),
  "entry.delete": { schema: idOnly, apply: deleteEntry },
};

async function saveEntry(tx, { record }) {
  const isDiary = record.authorType === "child";
  if (isDiary !== Boolean(record.childId)) throw invalidInput("childId", "invalid");
  if (isDiary) await find(tx, "children", record.childId);
  await tx.put("entries", record);
}

async function deleteEntry(tx, { id }) {
  await find(tx, "entries", id);
  await tx.remove("entries", id);
}
