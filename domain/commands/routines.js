import { Refusal } from "../refusal.js";
import { runIdOf } from "../runs.js";
import { periodsAfterSave } from "../schedule.js";
import { idOnly } from "../schemas/fields.js";
import { routineSchema } from "../schemas/routine.js";
import { findListed, putWithinPlan, saveCommand } from "./helpers/records.js";
import { saveRun } from "./helpers/runs.js";
import { refreshStreak } from "./helpers/streaks.js";

export const routineCommands = {
  "routine.save": saveCommand({
    table: "routines",
    fields: routineSchema,
    defaults: (_context, { steps }) => ({
      icon: steps?.[0].icon,
      reminderTime: null,
      active: true,
      periods: [],
      archivedAt: null,
    }),
    write: saveRoutine,
  }),
  "routine.delete": { schema: idOnly, apply: archiveRoutine },
};

async function saveRoutine(tx, { record, before }, context) {
  const childIds = await withoutDeletedChildren(tx, record.childIds);
  const routine = revised({ ...record, childIds }, context);
  await putWithinPlan(tx, "routines", { record: routine, before }, context);
  if (before && routine.steps !== before.steps) await recountTodaysSteps(tx, routine, context);
  await refreshStreaksAfter(tx, before, routine, context);
}

async function archiveRoutine(tx, { id }, context) {
  const before = await findListed(tx, "routines", id);
  const routine = revised({ ...before, active: false, archivedAt: context.issuedAt }, context);
  await tx.put("routines", routine);
  await refreshStreaksAfter(tx, before, routine, context);
}

async function withoutDeletedChildren(tx, ids) {
  const children = await tx.list("children");
  const kept = ids.filter((id) => children.some((child) => child.id === id));
  const namesStrangers = kept.length === 0 && ids[0] && !(await tx.wasRemoved("children", ids[0]));
  if (namesStrangers) throw new Refusal("not_found", { table: "children" });
  return kept;
}

// History notes which steps an unfinished run has left. Today's follow an edit; earlier days do not.
async function recountTodaysSteps(tx, routine, context) {
  for (const childId of routine.childIds) {
    const key = { routineId: routine.id, childId, date: context.today };
    const run = await tx.get("runs", runIdOf(key));
    if (run?.status === "in_progress") await saveRun(tx, run, routine, context);
  }
}

function revised(routine, context) {
  return { ...routine, revision: context.id, periods: periodsAfterSave(routine, context) };
}

async function refreshStreaksAfter(tx, before, routine, context) {
  if (routine.periods === before?.periods) return;
  for (const childId of new Set([...routine.childIds, ...(before?.childIds ?? [])])) {
    await refreshStreak(tx, childId, routine.periods.at(-1).from, context);
  }
}
