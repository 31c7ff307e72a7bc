import { addDays, dayNumberOf, daysBetween, earlier, weekdayOf } from "../domain/days";
import { yearOf } from "../domain/stats/spans";
import { completionOf } from "../domain/stats/tally";
import { i18n } from "../locales";
import { formatDay, formatMonth, formatPercent, formatRelativeDay, formatWeekday } from "./format";

const t = i18n.getFixedT(null, "stats");
// Within half a year, a date needs no year to be understood.
const RECENT_DAYS = 183;
const TWO_YEARS = 730;

/** A dash, never 0%, when there was nothing to count. */
export function formatRate(percent) {
  return percent === null ? "–" : formatPercent(percent / 100);
}

export function describeRate({ done, counted, percent }) {
  if (counted === 0) return t("rate.nothing");
  return t("rate.withPercent", { done, count: counted, percent: formatRate(percent) });
}

/** "4 Jan – 10 Jan", with the year unless it is this one. */
export function nameRange({ from, to }, today) {
  const last = formatDay(to, yearOf(to) === yearOf(today) ? "short" : "dated");
  return from === to ? last : t("span.range", { from: formatDay(from), to: last });
}

/** "Today", "Yesterday", or a date short enough for a heading. */
export function nameRecentDay(date, today) {
  if (date >= addDays(today, -1)) return formatRelativeDay(date, today);
  return formatDay(date, date > addDays(today, -RECENT_DAYS) ? "weekday" : "dated");
}

function nameDay(date, today) {
  return formatDay(date, yearOf(date) === yearOf(today) ? "full" : "complete");
}

export function nameSpan(span, today) {
  const { kind, from } = span;
  if (span.isCutShort) return nameRange({ from, to: earlier(span.to, today) }, today);
  if (kind === "week") return nameRange(span, today);
  if (kind === "day") return formatDay(from, "weekday");
  if (kind === "month") return formatMonth(from, yearOf(from) === yearOf(today) ? "long" : "dated");
  return kind === "year" ? yearOf(from) : t("span.since", { day: formatDay(from, "dated") });
}

/** The span before the one shown, to end a sentence: "in December". */
export function nameBefore({ kind, from }, monthStyle = "long") {
  if (kind === "week") return t("span.weekBefore");
  return t("span.in", { name: kind === "month" ? formatMonth(from, monthStyle) : yearOf(from) });
}

/** "4 Jan – 10 Jan: 8 of 9 routines". It leaves out a year that the span's own name gives. */
export function readPart(part, { span, view }, describe = describeRate) {
  const name = nameSpan(part, earlier(span.to, view.today));
  return t("reading", { name, value: part.isLocked ? t("locked.short") : describe(part) });
}

/** The few characters under a part's bar. Over years, only each January has any. */
export function labelPart({ kind, from, to }, span) {
  if (span.kind === "week") return formatWeekday(weekdayOf(from), "short");
  if (span.kind === "month") return [...new Set([from, to].map(dayNumberOf))].join("–");
  if (kind !== "month") return formatDay(from);
  if (span.kind === "all" && from.endsWith("-01-01")) return yearOf(from);
  return daysBetween(span.from, span.to) < TWO_YEARS ? formatMonth(from, "short") : null;
}

export function describeCell(cell, today) {
  const name = nameDay(cell.date, today);
  const state = describeState(cell);
  return { name, state, spoken: `${name}. ${state}` };
}

function describeState({ mark, day }) {
  if (mark === "off" && day.isDayOff) return t("day.state.dayOff");
  if (mark !== "some" && mark !== "open") return t(`day.state.${mark}`);
  return t(`day.state.${mark}`, {
    done: completionOf(day.routines).done,
    count: day.routines.length,
  });
}
