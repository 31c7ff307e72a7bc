import { weekdayOf, weekdaysFrom } from "../days.js";
import { isHandedIn } from "../runs.js";
import { stepsDoneIn } from "./lines.js";
import { completionOf, tally } from "./tally.js";

const FEWEST_FINISHES = 3;

/** Each routine of some days, deleted or not, with its completion and its `items`. The best first. */
export function byRoutine(days) {
  const groups = new Map();
  for (const item of itemsOf(days)) {
    if (!groups.has(item.routine)) groups.set(item.routine, []);
    groups.get(item.routine).push(item);
  }
  return [...groups]
    .map(([routine, items]) => ({ routine, items, ...completionOf(items) }))
    .sort((a, b) => (b.percent ?? -1) - (a.percent ?? -1) || b.done - a.done);
}

export function itemsOf(days) {
  return days.flatMap((day) => day.routines);
}

export function byWeekday(days, weekStartsOn) {
  const groups = new Map(weekdaysFrom(weekStartsOn).map((weekday) => [weekday, []]));
  for (const day of days) groups.get(weekdayOf(day.date)).push(day);
  return [...groups].map(([weekday, own]) => ({ weekday, days: own, ...tally(own) }));
}

/**
 * When the child handed runs in, in minutes after midnight: the median as `usual`, and the middle
 * half from `early` to `late`. Null with too few. A run that a parent marked done has no time.
 */
export function finishTimeOf(items) {
  const minutes = items
    .filter(({ run }) => isHandedIn(run) && run.finishMinute !== null)
    .map(({ run }) => run.finishMinute)
    .sort((a, b) => a - b);
  const count = minutes.length;
  if (count < FEWEST_FINISHES) return null;
  const middle = (count - 1) / 2;
  const quarter = Math.floor(count / 4);
  return {
    count,
    usual: Math.round((minutes[Math.floor(middle)] + minutes[Math.ceil(middle)]) / 2),
    early: minutes[quarter],
    late: minutes[count - 1 - quarter],
  };
}

/**
 * Of the `unfinished` runs, begun and then missed, how many `times` each step was left, the most
 * first. A run that was never begun says nothing about any one step.
 */
export function stepsLeftOf(routine, items) {
  const runs = items
    .filter(({ run, outcome }) => outcome === "missed" && run?.leftStepIds.length > 0)
    .map(({ run }) => run)
    .filter((run) => stepsDoneIn(run) > 0);
  const steps = routine.steps
    .map((step) => ({
      step,
      times: runs.filter((run) => run.leftStepIds.includes(step.id)).length,
    }))
    .filter(({ times }) => times > 0)
    .sort((a, b) => b.times - a.times);
  return { unfinished: runs.length, steps };
}
