import {
  addDays,
  dayIn,
  daysBetween,
  earlier,
  lastDayOf,
  later,
  monthOf,
  weekStartOf,
} from "../days.js";

// A span is a range of days with a kind: { kind, from, to }.

export const SPAN_KINDS = ["week", "month", "year", "all"];

const PART_KINDS = { week: "day", month: "week", year: "month" };
const MOST_DAYS_BY_DAY = 14;
const MOST_DAYS_BY_WEEK = 26 * 7;

const RANGE_AROUND = {
  day: (day) => ({ from: day, to: day }),
  week(day, { weekStartsOn }) {
    const from = weekStartOf(day, weekStartsOn);
    return { from, to: addDays(from, 6) };
  },
  month: (day) => ({ from: dayIn(monthOf(day), 1), to: lastDayOf(monthOf(day)) }),
  year: (day) => ({ from: `${yearOf(day)}-01-01`, to: `${yearOf(day)}-12-31` }),
  all: (_day, view) => ({ from: view.firstDay, to: view.shown.to }),
};

export function yearOf(day) {
  return day.slice(0, 4);
}

export function spanAround(view, kind, day) {
  return { kind, ...RANGE_AROUND[kind](day, view) };
}

/** Null when the child's history starts inside `span`. */
export function spanBefore(view, span) {
  return span.from > view.firstDay ? spanAround(view, span.kind, addDays(span.from, -1)) : null;
}

/** Null when `span` reaches today. */
export function spanAfter(view, span) {
  return span.to < view.today ? spanAround(view, span.kind, addDays(span.to, 1)) : null;
}

export function nearestLivedDay(view, day) {
  return earlier(later(day, view.firstDay), view.today);
}

/** A span's days, weeks or months. The outer ones are cut at its ends, so the parts add up to it. */
export function partsOf(view, span, kind = partKindOf(span)) {
  const parts = [];
  for (let from = span.from; from <= span.to; from = addDays(parts.at(-1).to, 1)) {
    parts.push({ kind, from, to: earlier(spanAround(view, kind, from).to, span.to) });
  }
  return parts;
}

function partKindOf({ kind, from, to }) {
  if (kind !== "all") return PART_KINDS[kind];
  const length = daysBetween(from, to) + 1;
  if (length <= MOST_DAYS_BY_DAY) return "day";
  return length <= MOST_DAYS_BY_WEEK ? "week" : "month";
}
