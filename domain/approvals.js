import { HOUR_MS, MINUTE_MS } from "./days.js";
import { canMarkDone, canUndo, stepsLeft } from "./runs.js";

const RECENT_MS = 3 * 24 * HOUR_MS;

/**
 * What a parent has to decide, oldest first, and what was decided lately, newest first. An item is
 * { id, child, title, emoji, at }, with `run` and `routine`, or with `purchase`.
 */
export function buildApprovals({ runs, purchases, routines, children }, { now, today }) {
  const since = new Date(Date.parse(now) - RECENT_MS).toISOString();
  const found = { submitted: [], pending: [], forgotten: [], recent: [] };

  for (const run of runs.values()) {
    // Nearly all of them.
    if (run.status === "approved" && run.decidedAt <= since) continue;
    const routine = routines.get(run.routineId);
    const { title, icon: emoji } = routine;
    const item = { id: run.id, child: children.get(run.childId), title, emoji, run, routine };
    if (run.status === "submitted") found.submitted.push({ ...item, at: run.submittedAt });
    else if (isForgotten(run, routine, today)) found.forgotten.push({ ...item, at: run.startedAt });
    else if (run.decidedAt > since) {
      const outcome = run.status === "approved" ? "approved" : "sentBack";
      found.recent.push({ ...item, at: run.decidedAt, outcome, canUndo: canUndo(run, now) });
    }
  }

  for (const purchase of purchases.values()) {
    const { id, title, emoji, status } = purchase;
    const item = { id, child: children.get(purchase.childId), title, emoji, purchase };
    if (status === "pending") found.pending.push({ ...item, at: purchase.createdAt });
    else if (purchase.rewardId && purchase.decidedAt > since) {
      found.recent.push({ ...item, at: purchase.decidedAt, outcome: status, canUndo: false });
    }
  }

  for (const items of Object.values(found)) items.sort(oldestFirst);
  found.recent.reverse();
  return found;
}

/** From the first tick to handing in. A second try has no such figure: it includes the wait. */
export function minutesTaken({ round, startedAt, submittedAt, finishMinute }) {
  if (round > 0 || finishMinute === null) return null;
  return Math.max(0, Math.round((Date.parse(submittedAt) - Date.parse(startedAt)) / MINUTE_MS));
}

function isForgotten(run, routine, today) {
  return (
    stepsLeft(routine, run).length === 0 && run.submittedAt === null && canMarkDone(run.date, today)
  );
}

function oldestFirst(a, b) {
  return a.at + a.id < b.at + b.id ? -1 : 1;
}
