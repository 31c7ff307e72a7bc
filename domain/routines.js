import { EVERY_WEEKDAY } from "./days.js";
import { LIMITS } from "./limits.js";

export const PLAIN_ICON = "⭐";

export const DAY_SETS = { everyDay: EVERY_WEEKDAY, weekdays: [1, 2, 3, 4, 5], weekends: [0, 6] };

export const BLANK_ROUTINE = {
  title: "",
  icon: PLAIN_ICON,
  coinValue: 5,
  days: EVERY_WEEKDAY,
  startTime: "07:00",
  reminderTime: null,
  steps: [],
  active: true,
};

/** The name in DAY_SETS of exactly these days, if they have one. */
export function daySetOf(days) {
  const sorted = [...days].sort().join();
  return Object.keys(DAY_SETS).find((name) => DAY_SETS[name].join() === sorted);
}

/** A title that is already at the limit gives up its end to the suffix. */
export function copyOf(routine, suffix) {
  const start = [...routine.title].slice(0, LIMITS.title - [...suffix].length).join("");
  return { ...routine, title: start.trimEnd() + suffix, active: true };
}

export function blankStep(id) {
  return { id, label: "", icon: PLAIN_ICON, seconds: null };
}

export function withStepAt(steps, step, index) {
  const others = steps.filter(({ id }) => id !== step.id);
  return [...others.slice(0, index), step, ...others.slice(index)];
}

export function renumbered(steps) {
  return steps.map((step, order) => ({ ...step, order }));
}

export function byStartTime(a, b) {
  return a.startTime.localeCompare(b.startTime) || a.position - b.position;
}
