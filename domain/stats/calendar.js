import { eachDay, weekdayOf } from "../days.js";
import { stepsDoneIn } from "./lines.js";

const MARKS = ["complete", "some", "waiting", "open", "missed", "off", "locked"];

// An unfinished day's ring keeps a gap, even when every step was ticked.
const FULLEST_UNFINISHED = 0.9;

/**
 * A range as weeks of seven cells, padded with null. A cell is { date, mark, share, day }, and its
 * mark is the day's state, "some" for a missed day with something done, "locked", or "blank" for a
 * day before the first or still to come. Only a day that is shown has `share` and `day`.
 */
export function calendarOf(view, range) {
  const shown = new Map(view.daysIn(range).map((day) => [day.date, day]));
  const cells = eachDay(range.from, range.to).map((date) =>
    shown.has(date)
      ? cellOf(shown.get(date))
      : { date, mark: view.isLocked(date) ? "locked" : "blank" },
  );
  const lead = (weekdayOf(range.from) - view.weekStartsOn + 7) % 7;
  return Array.from({ length: Math.ceil((lead + cells.length) / 7) }, (_, week) =>
    Array.from({ length: 7 }, (_, place) => cells[week * 7 + place - lead] ?? null),
  );
}

export function cellOf(day) {
  const effort = day.routines.reduce(
    (sum, { run }) => sum + (run ? stepsDoneIn(run) / run.stepCount : 0),
    0,
  );
  const share = effort && Math.min(FULLEST_UNFINISHED, effort / day.routines.length);
  const mark = day.state === "missed" && share > 0 ? "some" : day.state;
  return { date: day.date, mark, share, day };
}

export function marksIn(weeks) {
  const used = new Set(weeks.flat().map((cell) => cell?.mark));
  return MARKS.filter((mark) => used.has(mark));
}
