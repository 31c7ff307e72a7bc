import { addDays, dayOf } from "../days.js";
import { Refusal } from "../refusal.js";
import { canMarkDone, canUndo, stepsLeft } from "../runs.js";
import { isDue } from "../schedule.js";
import { rejectSchema, runIdSchema, runKeySchema } from "../schemas/run.js";
import { find } from "./helpers/records.js";
import { openRun, saveRun, UNDECIDED, withTicks } from "./helpers/runs.js";
import { refreshStreak } from "./helpers/streaks.js";

export const decisionCommands = {
  "run.approve": { schema: runIdSchema, apply: approve },
  "run.reject": { schema: rejectSchema, apply: reject },
  "run.undo": { schema: runIdSchema, apply: undo },
  "run.markDone": { schema: runKeySchema, apply: markDone },
};

async function approve(tx, { runId }, context) {
  await payOut(tx, await findSubmitted(tx, runId), context);
}

async function reject(tx, { runId, round, note, stepIds }, context) {
  const run = await findSubmitted(tx, runId);
  if (round !== run.round) throw new Refusal("already_decided");
  const sentBack = {
    ...decided(run, "in_progress", context),
    round: round + 1,
    note: note || null,
    redoStepIds: stepIds ?? [],
    // From when it arrives: a child cannot act on a rejection that is still in a parent's outbox.
    sentBackUntil: addDays(context.today, 1),
  };
  await settle(tx, sentBack, context);
}

async function undo(tx, { runId }, context) {
  const run = await find(tx, "runs", runId);
  if (run.status !== "approved") throw new Refusal("not_approved");
  if (!canUndo(run, context.issuedAt)) throw new Refusal("too_late_to_undo");

  const { coinBalance } = await find(tx, "children", run.childId);
  const payment = { kind: "undo", amount: -Math.min(run.coinsAwarded, coinBalance) };
  await settle(tx, { ...run, ...UNDECIDED, status: "submitted" }, context, payment);
}

async function markDone(tx, input, context) {
  const { run, routine } = await openRun(tx, input, context);
  if (run.status === "approved") throw new Refusal("already_decided");
  const issuedOn = dayOf(context.issuedAt, context.family.timeZone);
  if (run.date > issuedOn) throw new Refusal("future_day");
  if (!canMarkDone(run.date, issuedOn)) throw new Refusal("too_late_to_mark");
  const isBegun = run.ticks.length > 0 || run.submittedAt !== null;
  if (!isBegun && !isDue(routine, run.childId, run.date)) throw new Refusal("not_scheduled");

  const ticks = stepsLeft(routine, run).map((step, index) => ({
    id: `${context.id}-${index}`,
    stepId: step.id,
  }));
  const submitted = {
    ...withTicks(run, [...run.ticks, ...ticks]),
    coinValue: run.coinValue ?? routine.coinValue,
    submittedAt: run.submittedAt ?? context.issuedAt,
  };
  await payOut(tx, submitted, context);
}

async function findSubmitted(tx, runId) {
  const run = await find(tx, "runs", runId);
  if (run.status === "submitted") return run;
  throw new Refusal(run.decidedAt ? "already_decided" : "not_submitted");
}

// After an undo the child may still hold some of the coins, so only the difference is paid.
function payOut(tx, run, context) {
  const payment = { kind: "run", amount: run.coinValue - run.coinsAwarded };
  return settle(tx, decided(run, "approved", context), context, payment);
}

function decided(run, status, { issuedAt, parentUid }) {
  return { ...run, ...UNDECIDED, status, decidedAt: issuedAt, decidedBy: parentUid };
}

async function settle(tx, run, context, { kind, amount } = { amount: 0 }) {
  const { id: sourceId, childId } = run;
  const routine = await find(tx, "routines", run.routineId);
  await saveRun(tx, { ...run, coinsAwarded: run.coinsAwarded + amount }, routine, context);
  if (amount !== 0) {
    await tx.addCoins({ childId, amount, held: 0, kind, sourceId, at: context.issuedAt });
  }
  await refreshStreak(tx, childId, run.date, context);
}
