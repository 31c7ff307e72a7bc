import { addDays, minutesInto } from "../days.js";
import { LIMITS } from "../limits.js";
import { Refusal } from "../refusal.js";
import { isHandedIn, stepsLeft } from "../runs.js";
import { isDue } from "../schedule.js";
import { submitSchema, tickSchema, untickSchema } from "../schemas/run.js";
import { openRun, saveRun, UNDECIDED, withTicks } from "./helpers/runs.js";
import { refreshStreak } from "./helpers/streaks.js";

export const checklistCommands = {
  "run.tick": { schema: tickSchema, apply: tick },
  "run.untick": { schema: untickSchema, apply: untick },
  "run.submit": { schema: submitSchema, apply: submit },
};

async function tick(tx, input, context) {
  const { run, routine } = await openRun(tx, input, context);
  if (isHandedIn(run) || run.ticks.some(({ id }) => id === context.id)) return;

  const { stepId } = input;
  checkDoable(run, routine, input, context);
  if (!isStale(input, routine) && !routine.steps.some((step) => step.id === stepId)) {
    throw new Refusal("not_found", { table: "steps" });
  }
  if (run.ticks.length >= LIMITS.ticksInRun) {
    throw new Refusal("too_many", { table: "ticks", limit: LIMITS.ticksInRun });
  }
  await saveRun(tx, withTicks(run, [...run.ticks, { id: context.id, stepId }]), routine, context);
}

async function untick(tx, input, context) {
  const { run, routine } = await openRun(tx, input, context);
  const ticks = run.ticks.filter(({ id }) => !input.tickIds.includes(id));
  if (isHandedIn(run) || ticks.length === run.ticks.length) return;
  await saveRun(tx, withTicks(run, ticks), routine, context);
}

async function submit(tx, input, context) {
  const { run: before, routine, child } = await openRun(tx, input, context);
  const wasAnsweredSince = input.round < before.round;
  if (isHandedIn(before) || wasAnsweredSince) return;

  checkDoable(before, routine, input, context);
  const stale = isStale(input, routine);
  if (!stale && stepsLeft(routine, before).length > 0) throw new Refusal("steps_missing");

  const run = {
    ...before,
    ...UNDECIDED,
    status: "submitted",
    coinValue: before.coinValue ?? (stale ? input.coinValue : null) ?? routine.coinValue,
    submittedAt: context.issuedAt,
    finishMinute: minutesInto(before.date, context.issuedAt, context.family.timeZone),
  };
  await saveRun(tx, run, routine, context);
  await refreshStreak(tx, child.id, run.date, context);
  return { type: "submitted", run, routine, child };
}

// The child worked from a routine that has been edited since, so what they did stands as it is.
function isStale({ routineRevision }, routine) {
  return Boolean(routineRevision) && routineRevision !== routine.revision;
}

function checkDoable(run, routine, input, { today }) {
  if (run.date > addDays(today, 1)) throw new Refusal("future_day");
  // A parent who sends a run back wants it done again, whatever the schedule says by now.
  const isAskedFor = run.round > 0 || isDue(routine, run.childId, run.date);
  if (!isAskedFor && !isStale(input, routine)) throw new Refusal("not_scheduled");
}
