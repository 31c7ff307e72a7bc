import { addDays, minutesInto, minutesOf } from "./days.js";
import { isHandedIn } from "./runs.js";

const SOON_MINUTES = 30;
const DAYS_LOOKED_AHEAD = 62;

export function routinesLeft(agenda) {
  return agenda.filter((item) => !isHandedIn(item.run));
}

/** "busy", "allDone", "dayOff" or "free". */
export function moodOf(agenda, { isDayOff, excused }) {
  if (routinesLeft(agenda).length > 0) return "busy";
  if (agenda.length > 0) return "allDone";
  return isDayOff || excused.length > 0 ? "dayOff" : "free";
}

function partOfDay(minutes) {
  if (minutes < minutesOf("12:00")) return "morning";
  return minutes < minutesOf("17:00") ? "afternoon" : "evening";
}

/**
 * Splits an agenda into the routine that matters now and the others. Two more statuses appear:
 * "later" for one whose time is some way off, and "ready" for one ticked but not handed in.
 */
export function arrangeDay(agenda, { today, now, timeZone }) {
  const minutes = minutesInto(today, now, timeZone);
  const startsIn = (item) => minutesOf(item.routine.startTime) - minutes;

  function statusOf(item) {
    if (item.status === "todo" && startsIn(item) > SOON_MINUTES) return "later";
    const isTicked = item.status === "in_progress" && item.doneCount === item.stepCount;
    return isTicked ? "ready" : item.status;
  }

  // In minutes. What was just worked on or sent back is nearest, then what has just begun.
  function distanceOf(item) {
    const wait = item.key.date === today ? startsIn(item) : Infinity;
    const byClock = wait <= 0 ? -wait : wait * (wait <= SOON_MINUTES ? 3 : 1000);
    if (!item.run || item.status === "todo" || item.status === "later") return byClock;
    const idle = minutes - minutesInto(today, item.run.updatedAt, timeZone);
    return Math.min(byClock, idle - SOON_MINUTES);
  }

  const items = agenda.map((item) => ({ ...item, status: statusOf(item) }));
  const [lead] = routinesLeft(items).sort((a, b) => distanceOf(a) - distanceOf(b));
  return { lead, others: items.filter((item) => item !== lead), partOfDay: partOfDay(minutes) };
}

/** The first routine after today, as { routine, date }, or null. */
export function comingNext(timeline) {
  for (let ahead = 1; ahead <= DAYS_LOOKED_AHEAD; ahead += 1) {
    const { date, routines } = timeline.dayAt(addDays(timeline.today, ahead));
    if (routines.length > 0) return { routine: routines[0].routine, date };
  }
  return null;
}
