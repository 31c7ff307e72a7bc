import { weekdayOf, weekdaysFrom } from "../days.js";
import { isHandedIn } from "../runs.js";
import { stepsDoneIn } from "./lines.js";
import { completionOf, tally } from "./tally.js";

const FEWEST_FINISHES = 3;
const BAND_COUNT = 9;
const BAND_MINUTES = [5, 10, 15, 30, 60];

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
 * When the child handed runs in, in minutes after midnight: the median as `usual`, and `bands` of
 * { minute, times } around it. Null with too few. A run that a parent marked done has no time.
 */
export function finishTimeOf(items) {
  const minutes = items
    .filter(({ run }) => isHandedIn(run) && run.finishMinute !== null)
    .map(({ run }) => run.finishMinute)
    .sort((a, b) => a - b);
  const count = minutes.length;
  if (count < FEWEST_FINISHES) return null;
  const middle = (count - 1) / 2;
  const usual = Math.round((minutes[Math.floor(middle)] + minutes[Math.ceil(middle)]) / 2);
  return { count, usual, bands: bandsAround(usual, minutes) };
}

// Bands are as narrow as lets three hold the middle half. The outer two take all that is beyond.
function bandsAround(usual, minutes) {
  const quarter = Math.floor(minutes.length / 4);
  const middleHalf = minutes.at(-1 - quarter) - minutes[quarter];
  const width = BAND_MINUTES.find((size) => 3 * size >= middleHalf) ?? BAND_MINUTES.at(-1);
  const first = Math.round(usual / width) - (BAND_COUNT - 1) / 2;
  const bands = Array.from({ length: BAND_COUNT }, (_, index) => ({
    minute: (first + index) * width,
    times: 0,
  }));
  for (const minute of minutes) {
    bands[Math.min(BAND_COUNT - 1, Math.max(0, Math.round(minute / width) - first))].times += 1;
  }
  return bands;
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
