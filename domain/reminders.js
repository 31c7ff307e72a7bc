import { fromZonedTime } from "date-fns-tz/fromZonedTime";
import { addDays, dayOf } from "./days.js";
import { isHandedIn } from "./runs.js";
import { isListed, listed } from "./tables.js";
import { timelineFromTables } from "./timeline.js";

// iOS keeps this many pending notifications, and drops the rest without a word.
const MOST_PENDING = 64;
// Enough for a weekly reminder to fill them all, even after a long time off.
const DAYS_AHEAD = 2 * 365;

/**
 * The coming reminders, soonest first, one for each distinct time: { at, due }, where `due`
 * lists { routine, children }. Each is dated, because a repeating trigger cannot skip the day on
 * which a routine is already done. The last has nothing due: it asks for the app to be opened, so
 * that more can be planned.
 */
export function planReminders(tables, now) {
  const [{ timeZone }] = tables.families.values();
  const today = dayOf(now, timeZone);
  const reminding = listed(tables.routines.values()).filter(hasReminder);
  const schedules = listed(tables.children.values())
    .filter((child) => reminding.some((routine) => routine.childIds.includes(child.id)))
    .map((child) => ({
      child,
      timeline: timelineFromTables({ ...tables, routines: reminding }, child.id, today),
    }));
  if (schedules.length === 0) return [];

  const plan = [];
  for (let ahead = 0; ahead < DAYS_AHEAD; ahead += 1) {
    const date = addDays(today, ahead);
    const dueThatDay = stillToDo(reminding, schedules, date);
    const times = new Set(dueThatDay.map(({ routine }) => routine.reminderTime).sort());

    for (const time of times) {
      const at = fromZonedTime(`${date}T${time}`, timeZone).toISOString();
      if (at <= now) continue;
      if (plan.length === MOST_PENDING - 1) return [...plan, { at, due: [] }];
      const due = dueThatDay.filter(({ routine }) => routine.reminderTime === time);
      plan.push({ at, due });
    }
  }
  return plan;
}

export function hasReminder(routine) {
  return isListed(routine) && routine.active && Boolean(routine.reminderTime);
}

function stillToDo(routines, schedules, date) {
  const due = new Map(routines.map((routine) => [routine, { routine, children: [] }]));
  for (const { child, timeline } of schedules) {
    for (const { routine, run } of timeline.dayAt(date).routines) {
      if (!isHandedIn(run)) due.get(routine).children.push(child);
    }
  }
  return [...due.values()].filter(({ children }) => children.length > 0);
}
