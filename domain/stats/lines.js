import { dayOf } from "../days.js";
import { effectOf } from "../history.js";

export function stepsDoneIn(run) {
  return run.stepCount - run.leftStepIds.length;
}

export function datedTrophies(trophies, timeZone) {
  return trophies
    .map((trophy) => ({ ...trophy, date: dayOf(trophy.earnedAt, timeZone) }))
    .sort((a, b) => a.threshold - b.threshold);
}

/**
 * All that happened on a day, as lines of { id, kind, coins, ... } whose coins add up to the day's.
 * A kind is "routine", "reward", "puzzle", "adjustment" or "trophy". `routines` and `purchases` are
 * maps by id, and `trophies` are the child's, dated.
 */
export function linesOf(day, { routines, purchases, trophies }) {
  return [
    ...day.routines.map(({ routine, run, outcome }) => routineLine(routine, run, outcome)),
    ...excusedLines(day, routines),
    ...day.moves.map((move) => moveLine(move, purchases.get(move.id))),
    ...trophies
      .filter(({ date }) => date === day.date)
      .map(({ id, threshold }) => ({ id, kind: "trophy", coins: 0, threshold })),
  ];
}

// A run that no longer counts can still hold coins that an undo could not take back.
function excusedLines(day, routines) {
  const uncounted = day.runs.filter((run) => !day.routines.some((item) => item.run === run));
  const ids = new Set([
    ...day.excused.map(({ id }) => id),
    ...uncounted.map((run) => run.routineId),
  ]);
  return [...ids].map((id) =>
    routineLine(
      routines.get(id),
      uncounted.find((run) => run.routineId === id),
      "excused",
    ),
  );
}

// With no run, nothing says how many steps the routine had on that day.
function routineLine(routine, run, outcome) {
  return {
    id: routine.id,
    kind: "routine",
    title: routine.title,
    emoji: routine.icon,
    outcome,
    coins: run?.coins ?? 0,
    stepsDone: run ? stepsDoneIn(run) : 0,
    stepCount: run?.stepCount ?? null,
    finishMinute: run && run.status !== "in_progress" ? run.finishMinute : null,
    leftSteps: routine.steps.filter((step) => run?.leftStepIds.includes(step.id)),
    wasSentBack: Boolean(run?.sentBackUntil),
  };
}

function moveLine(move, purchase) {
  const { id, kind, title, emoji } = move;
  const line = { id, kind, title, emoji, coins: effectOf(move) };
  if (kind === "declined") return { ...line, kind: "reward", outcome: "declined" };
  if (kind === "adjustment") return line;
  return { ...line, outcome: purchase?.status ?? "fulfilled" };
}
