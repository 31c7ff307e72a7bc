import { addDays, HOUR_MS } from "./days.js";

const UNDO_MS = 24 * HOUR_MS;
const MARK_DONE_DAYS = 7;

export function runIdOf({ routineId, childId, date }) {
  return `${routineId}:${childId}:${date}`;
}

export function isHandedIn(run) {
  return run?.status === "submitted" || run?.status === "approved";
}

export function isSentBack(run, today) {
  return Boolean(run?.sentBackUntil) && today <= run.sentBackUntil;
}

/** By the routine's steps as they are now: a tick on a step since deleted counts for nothing. */
export function stepsLeft(routine, run) {
  return routine.steps.filter((step) => !run?.checkedStepIds.includes(step.id));
}

export function canUndo(run, at) {
  return run.status === "approved" && Date.parse(at) - Date.parse(run.decidedAt) <= UNDO_MS;
}

export function canMarkDone(date, today) {
  return addDays(today, -MARK_DONE_DAYS) <= date && date <= today;
}
