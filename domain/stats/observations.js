import { addDays, earlier } from "../days.js";
import { byRoutine, byWeekday, finishTimeOf, itemsOf, stepsLeftOf } from "./routines.js";
import { completion, tally } from "./tally.js";

const FORTNIGHT = 14;
const MOST_OBSERVATIONS = 3;

/** What it takes for a pattern to be more than chance. */
export const ENOUGH = {
  days: 7,
  repeats: 3,
  runsToCompare: 6,
  runsToPraise: 7,
  points: 25,
  minutes: 10,
  steadyPercent: 90,
};

/**
 * At most three things worth knowing about the four weeks that end with `span`, each with its `kind`
 * and its evidence. Good news comes first, and always keeps a place.
 */
export function observationsOf(view, span) {
  const to = earlier(span.to, view.today);
  const range = view.clip({ from: addDays(to, 1 - 2 * FORTNIGHT), to });
  const days = view.daysIn(range);
  const settledDays = days.filter((day) => tally([day]).counted > 0).length;
  if (settledDays < ENOUGH.days)
    return { range, settledDays, observations: stillWaiting(days, view) };

  const routines = byRoutine(days);
  const changes = fortnightsOf(days, addDays(to, -FORTNIGHT)).flatMap((pair) => [
    ...rateChange(pair),
    ...timeChange(pair),
  ]);
  const [bestNews, ...goodNews] = [
    ...changes.filter(({ isGood }) => isGood),
    ...steadiest(routines),
  ];
  const toActOn = [
    ...stillWaiting(days, view),
    ...stickingStep(routines),
    ...neverHandedIn(days),
    ...hardestWeekday(days, view),
    ...changes.filter(({ isGood }) => !isGood),
  ];
  const observations = [bestNews, ...toActOn, ...goodNews].filter(Boolean);
  return { range, settledDays, observations: observations.slice(0, MOST_OBSERVATIONS) };
}

function fortnightsOf(days, middle) {
  const first = byRoutine(days.filter(({ date }) => date <= middle));
  return byRoutine(days.filter(({ date }) => date > middle))
    .map((now) => ({ now, before: first.find(({ routine }) => routine === now.routine) }))
    .filter(({ before }) => before);
}

function rateChange({ now, before }) {
  const gain = now.percent - before.percent;
  const isEnough = Math.min(now.counted, before.counted) >= ENOUGH.runsToCompare;
  if (!isEnough || Math.abs(gain) < ENOUGH.points) return [];
  const isGood = gain > 0;
  return [
    { kind: isGood ? "rising" : "dipping", isGood, routine: now.routine, ...beside(now, before) },
  ];
}

function timeChange({ now, before }) {
  const [recent, past] = [now, before].map(({ items }) => finishTimeOf(items));
  if (![recent, past].every((time) => time?.count >= ENOUGH.runsToCompare)) return [];
  const count = Math.abs(recent.usual - past.usual);
  if (count < ENOUGH.minutes) return [];
  const isGood = recent.usual < past.usual;
  const evidence = { count, minute: recent.usual, otherMinute: past.usual };
  return [{ kind: isGood ? "earlier" : "later", isGood, routine: now.routine, ...evidence }];
}

function steadiest(routines) {
  return routines
    .filter(
      ({ counted, percent }) => counted >= ENOUGH.runsToPraise && percent >= ENOUGH.steadyPercent,
    )
    .slice(0, 1)
    .map(({ routine, done, counted }) => ({ kind: "steady", routine, done, counted }));
}

function stillWaiting(days, { today }) {
  const count = tally(days.filter(({ date }) => date < today)).waiting;
  return count > 0 ? [{ kind: "waiting", count }] : [];
}

function stickingStep(routines) {
  return routines
    .flatMap(({ routine, items }) => {
      const { unfinished, steps } = stepsLeftOf(routine, items);
      const [most, next] = steps;
      const standsOut = most?.times > Math.max(unfinished / 2, next?.times ?? 0);
      return standsOut ? [{ kind: "step", routine, unfinished, ...most }] : [];
    })
    .filter(({ times }) => times >= ENOUGH.repeats)
    .sort((a, b) => b.times - a.times)
    .slice(0, 1);
}

function neverHandedIn(days) {
  const count = itemsOf(days).filter(
    ({ run, outcome }) =>
      outcome === "missed" && run?.leftStepIds.length === 0 && !run.sentBackUntil,
  ).length;
  return count >= ENOUGH.repeats ? [{ kind: "notHandedIn", count }] : [];
}

function hardestWeekday(days, { weekStartsOn }) {
  const [hardest] = byWeekday(days, weekStartsOn)
    .filter((one) => one.days.filter(({ state }) => state === "missed").length >= ENOUGH.repeats)
    .sort((a, b) => a.percent - b.percent);
  if (!hardest) return [];
  const all = tally(days);
  const others = completion(all.done - hardest.done, all.counted - hardest.counted);
  if (others.percent - hardest.percent < ENOUGH.points) return [];
  return [{ kind: "weekday", weekday: hardest.weekday, ...beside(hardest, others) }];
}

function beside({ done, counted }, other) {
  return { done, counted, otherDone: other.done, otherCounted: other.counted };
}
