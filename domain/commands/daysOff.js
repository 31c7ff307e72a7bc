import { dayOffSchema } from "../schemas/child.js";
import { idOnly, invalidInput } from "../schemas/fields.js";
import { find, saveCommand } from "./helpers/records.js";
import { refreshStreak } from "./helpers/streaks.js";

export const dayOffCommands = {
  "dayOff.save": saveCommand({
    table: "daysOff",
    fields: dayOffSchema,
    defaults: () => ({ routineId: null }),
    write: saveDayOff,
  }),
  "dayOff.delete": { schema: idOnly, apply: deleteDayOff },
};

async function saveDayOff(tx, { record, before }, context) {
  if (record.to < record.from) throw invalidInput("to", "endBeforeStart");
  await find(tx, "children", record.childId);
  if (record.routineId) await find(tx, "routines", record.routineId);
  await tx.put("daysOff", record);

  // Earliest first: a count that began after a changed day could award a trophy not earned.
  const changed = [record, before].filter(Boolean).sort((a, b) => a.from.localeCompare(b.from));
  for (const { childId, from } of changed) await refreshStreak(tx, childId, from, context);
}

async function deleteDayOff(tx, { id }, context) {
  const { childId, from } = await find(tx, "daysOff", id);
  await tx.remove("daysOff", id);
  await refreshStreak(tx, childId, from, context);
}
