import { withRun } from "../../history.js";
import { runIdOf, stepsLeft } from "../../runs.js";
import { historyOn } from "./coins.js";
import { find } from "./records.js";

/** The run with its routine and child. A run that nobody has ticked yet comes back blank. */
export async function openRun(tx, { routineId, childId, date }, { issuedAt }) {
  const routine = await find(tx, "routines", routineId);
  const child = await find(tx, "children", childId);
  const id = runIdOf({ routineId, childId, date });
  const run = (await tx.get("runs", id)) ?? {
    id,
    routineId,
    childId,
    date,
    ticks: [],
    checkedStepIds: [],
    status: "in_progress",
    round: 0,
    coinValue: null,
    coinsAwarded: 0,
    startedAt: issuedAt,
    submittedAt: null,
    finishMinute: null,
    ...UNDECIDED,
  };
  return { run, routine, child };
}

export const UNDECIDED = {
  decidedAt: null,
  decidedBy: null,
  note: null,
  redoStepIds: [],
  sentBackUntil: null,
};

export function withTicks(run, ticks) {
  return { ...run, ticks, checkedStepIds: [...new Set(ticks.map((tick) => tick.stepId))] };
}

export async function saveRun(tx, run, routine, { now }) {
  await tx.put("runs", { ...run, updatedAt: now });
  const left = run.status === "in_progress" ? stepsLeft(routine, run) : [];
  const summary = {
    ...run,
    coins: run.coinsAwarded,
    stepCount: routine.steps.length,
    leftStepIds: left.map((step) => step.id),
  };
  await tx.put("history", withRun(await historyOn(tx, run.childId, run.date), summary));
}
