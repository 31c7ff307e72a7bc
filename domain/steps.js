import { addDays } from "./days.js";
import { isHandedIn, isSentBack } from "./runs.js";
import { isDue } from "./schedule.js";

/** Yesterday's opens too, so that a reload just after midnight stays on its day. */
export function canOpenChecklist({ routine, childId, date, run, today }) {
  if (!routine) return false;
  if (isHandedIn(run) || isSentBack(run, today)) return true;
  return [today, addDays(today, -1)].includes(date) && isDue(routine, childId, date);
}

/** Names a step that a parent pointed at, in that round alone. */
export function secondLookOf(run, stepId) {
  return `${run.id}:${run.round}:${stepId}`;
}

/** "todo", "done", or "redo" when ticked but sent back, until its second look is in `looks`. */
export function stateOfStep({ id }, run, looks) {
  if (!run?.checkedStepIds.includes(id)) return "todo";
  return run.redoStepIds.includes(id) && !looks.includes(secondLookOf(run, id)) ? "redo" : "done";
}

/** The first step that still wants doing from index `from` on, going round to those skipped. */
export function nextStep(steps, stateOf, from = 0) {
  return [...steps.slice(from), ...steps.slice(0, from)].find((step) => stateOf(step) !== "done");
}
