import { getCalendars, getLocales } from "expo-localization";

import { i18n } from "../locales";

const DAY_MS = 86_400_000;
const A_SUNDAY = Date.UTC(2023, 0, 1);
const NEAR_DAYS = { "-1": "yesterday", 0: "today", 1: "tomorrow" };

const DATE_STYLES = {
  short: { day: "numeric", month: "short" },
  long: { day: "numeric", month: "long" },
  weekday: { weekday: "short", day: "numeric", month: "short" },
  full: { weekday: "long", day: "numeric", month: "long" },
  dated: { day: "numeric", month: "short", year: "numeric" },
  complete: { weekday: "long", day: "numeric", month: "long", year: "numeric" },
};
const MONTH_STYLES = {
  narrow: { month: "narrow" },
  short: { month: "short" },
  long: { month: "long" },
  shortDated: { month: "short", year: "numeric" },
  dated: { month: "long", year: "numeric" },
};

// Building a formatter is slow, above all on Hermes.
const formatters = new Map();

function formatter(key, build) {
  if (!formatters.has(key)) formatters.set(key, build(getLocales()[0].languageTag));
  return formatters.get(key);
}

// A calendar day has no zone: it is read as UTC, so it must be written as UTC.
function calendar(key, options) {
  return formatter(
    key,
    (locale) => new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" }),
  );
}

function clock(timeZone) {
  return formatter(`clock:${timeZone}`, (locale) => {
    const hourCycle = { true: "h23", false: "h12" }[getCalendars()[0].uses24hourClock];
    return new Intl.DateTimeFormat(locale, {
      hour: "numeric",
      minute: "2-digit",
      hourCycle,
      timeZone,
    });
  });
}

function numbers(style) {
  return formatter(style, (locale) => new Intl.NumberFormat(locale, { style }));
}

export function formatDay(day, style = "short") {
  return calendar(`day:${style}`, DATE_STYLES[style]).format(Date.parse(day));
}

export function formatMonth(month, style = "long") {
  return calendar(`month:${style}`, MONTH_STYLES[style]).format(
    Date.parse(`${month.slice(0, 7)}-01`),
  );
}

export function formatWeekday(weekday, style = "long") {
  return calendar(`weekday:${style}`, { weekday: style }).format(A_SUNDAY + weekday * DAY_MS);
}

export function formatRelativeDay(day, today, { inSentence = false } = {}) {
  const distance = (Date.parse(day) - Date.parse(today)) / DAY_MS;
  if (distance in NEAR_DAYS)
    return i18n.t(`${inSentence ? "dayInSentence" : "day"}.${NEAR_DAYS[distance]}`);
  if (Math.abs(distance) < 7) return formatWeekday(new Date(day).getUTCDay());
  return formatDay(day, day.slice(0, 4) === today.slice(0, 4) ? "short" : "dated");
}

// Takes "HH:mm", or minutes after midnight.
export function formatTime(time) {
  const [hours, minutes] =
    typeof time === "number" ? [0, Math.round(time)] : time.split(":").map(Number);
  return formatInstantTime(A_SUNDAY + (hours * 60 + minutes) * 60_000, "UTC");
}

export function formatInstantTime(instant, timeZone) {
  // A no-break space, so that "am" never drops to a line of its own.
  return clock(timeZone).format(new Date(instant)).replace(/\s/g, "\u00A0");
}

export function formatNumber(number) {
  return numbers("decimal").format(number);
}

export function formatSigned(number) {
  return number === 0
    ? formatNumber(0)
    : `${number > 0 ? "+" : "−"}${formatNumber(Math.abs(number))}`;
}

export function formatPercent(fraction) {
  return numbers("percent").format(fraction);
}

export function formatDuration(totalSeconds) {
  const whole = Math.round(totalSeconds);
  const parts = {
    hours: Math.floor(whole / 3600),
    minutes: Math.floor(whole / 60) % 60,
    seconds: whole < 3600 ? whole % 60 : 0,
  };
  const words = Object.entries(parts)
    .filter(([, amount]) => amount > 0)
    .map(([unit, amount]) => i18n.t(`duration.${unit}`, { amount }));
  return words.join(" ") || i18n.t("duration.seconds", { amount: 0 });
}

export function formatCountdown(seconds) {
  const whole = Math.ceil(seconds);
  return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, "0")}`;
}

// Hermes has no Intl.ListFormat.
export function formatList(names) {
  if (names.length < 2) return names.join("");
  return i18n.t("list.end", {
    others: names.slice(0, -1).join(i18n.t("list.separator")),
    last: names.at(-1),
  });
}
