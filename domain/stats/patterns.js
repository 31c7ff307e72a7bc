import { byRoutine, byWeekday, finishTimeOf, itemsOf, stepsLeftOf } from "./routines.js";
import { completion, tally } from "./tally.js";

// Each pattern comes as a list of one observation, or of none when the evidence is thin.

const DAYS_IN_REACH = 3;

/** What it takes for a pattern to be more than chance. */
export const ENOUGH = {
  days: 7,
  repeats: 3,
  runsToCompare: 6,
  runsToPraise: 7,
  points: 20,
  minutes: 10,
  steadyPercent: 90,
};

export function fortnightsOf(days, middle) {
  const first = byRoutine(days.filter(({ date }) => date <= middle));
  return byRoutine(days.filter(({ date }) => date > middle))
    .map((now) => ({ now, before: first.find(({ routine }) => routine === now.routine) }))
    .filter(({ before }) => before);
}

export function rateChange({ now, before }) {
  const gain = now.percent - before.percent;
  const fewerMisses = before.counted - before.done - (now.counted - now.done);
  const isEnough =
    Math.min(now.counted, before.counted) >= ENOUGH.runsToCompare &&
    Math.abs(fewerMisses) >= ENOUGH.repeats;
  if (!isEnough || Math.abs(gain) < ENOUGH.points) return [];
  const isGood = gain > 0;
  return [
    { kind: isGood ? "rising" : "dipping", isGood, routine: now.routine, ...beside(now, before) },
  ];
}

export function timeChange({ now, before }) {
  const [recent, past] = [now, before].map(({ items }) => finishTimeOf(items));
  if (![recent, past].every((time) => time?.count >= ENOUGH.runsToCompare)) return [];
  const count = Math.abs(recent.usual - past.usual);
  if (count < ENOUGH.minutes) return [];
  const isGood = recent.usual < past.usual;
  const evidence = { count, minute: recent.usual, otherMinute: past.usual };
  return [{ kind: isGood ? "earlier" : "later", isGood, routine: now.routine, ...evidence }];
}

export function trophyInReach(nextTrophy) {
  const { threshold, daysToGo: count } = nextTrophy ?? {};
  return count < threshold && count <= DAYS_IN_REACH ? [{ kind: "trophy", threshold, count }] : [];
}

export function steadiest(routines) {
  return routines
    .filter(
      ({ counted, percent }) => counted >= ENOUGH.runsToPraise && percent >= ENOUGH.steadyPercent,
    )
    .slice(0, 1)
    .map(({ routine, done, counted }) => ({ kind: "steady", routine, done, counted }));
}

export function stillWaiting(days, { today }) {
  const count = tally(days.filter(({ date }) => date < today)).waiting;
  return count > 0 ? [{ kind: "waiting", count }] : [];
}

export function stickingStep(routines) {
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

export function neverHandedIn(days) {
  const count = itemsOf(days).filter(
    ({ run, outcome }) =>
      outcome === "missed" && run?.leftStepIds.length === 0 && !run.sentBackUntil,
  ).length;
  return count >= ENOUGH.repeats ? [{ kind: "notHandedIn", count }] : [];
}

export function hardestWeekday(days, { weekStartsOn }) {
  const [hardest] = byWeekday(days, weekStartsOn)
    .filter((one) => one.days.filter(({ state }) => state === "missed").length >= ENOUGH.repeats)
    .sort((a, b) => a.percent - b.percent);
  return behindTheRest(hardest, days).map((evidence) => ({
    kind: "weekday",
    weekday: hardest.weekday,
    ...evidence,
  }));
}

export function hardestRoutine(routines, days) {
  const hardest = routines.findLast(({ done, counted }) => counted - done >= ENOUGH.repeats);
  return behindTheRest(hardest, days).map((evidence) => ({
    kind: "hardest",
    routine: hardest.routine,
    ...evidence,
  }));
}

function behindTheRest(part, days) {
  if (!part) return [];
  const all = tally(days);
  const rest = completion(all.done - part.done, all.counted - part.counted);
  const isBehind =
    rest.counted >= ENOUGH.runsToCompare && rest.percent - part.percent >= ENOUGH.points;
  return isBehind ? [beside(part, rest)] : [];
}

function beside({ done, counted }, other) {
  return { done, counted, otherDone: other.done, otherCounted: other.counted };
}
