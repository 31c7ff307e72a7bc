import { toZonedTime } from "date-fns-tz/toZonedTime";
import { addDays as addCalendarDays } from "date-fns/addDays";
import { addMonths as addCalendarMonths } from "date-fns/addMonths";
import { differenceInCalendarDays } from "date-fns/differenceInCalendarDays";
import { getDaysInMonth } from "date-fns/getDaysInMonth";
import { startOfWeek } from "date-fns/startOfWeek";

// A day is "YYYY-MM-DD" and a month "YYYY-MM", so both compare and sort as plain strings.

export const MINUTES_A_DAY = 24 * 60;
export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const EVERY_WEEKDAY = [0, 1, 2, 3, 4, 5, 6];

export function dayOf(instant, timeZone) {
  return toDay(toZonedTime(new Date(instant), timeZone));
}

/** Wall-clock minutes since `day` began: over 1440 when the instant is on a later day. */
export function minutesInto(day, instant, timeZone) {
  const zoned = toZonedTime(new Date(instant), timeZone);
  const minutes = zoned.getHours() * 60 + zoned.getMinutes();
  return daysBetween(day, toDay(zoned)) * MINUTES_A_DAY + minutes;
}

export function minutesOf(time) {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3));
}

export function addDays(day, count) {
  return toDay(addCalendarDays(noonOf(day), count));
}

export function daysBetween(from, to) {
  return differenceInCalendarDays(noonOf(to), noonOf(from));
}

export function weekdayOf(day) {
  return noonOf(day).getDay();
}

export function weekStartOf(day, weekStartsOn) {
  return toDay(startOfWeek(noonOf(day), { weekStartsOn }));
}

export function weekdaysFrom(weekStartsOn) {
  return EVERY_WEEKDAY.map((offset) => (weekStartsOn + offset) % 7);
}

export function monthOf(day) {
  return day.slice(0, 7);
}

export function dayNumberOf(day) {
  return Number(day.slice(8));
}

export function dayIn(month, dayNumber) {
  return `${month}-${twoDigits(dayNumber)}`;
}

export function lastDayOf(month) {
  return dayIn(month, getDaysInMonth(noonOf(dayIn(month, 1))));
}

function addMonths(month, count) {
  return monthOf(toDay(addCalendarMonths(noonOf(dayIn(month, 1)), count)));
}

export function eachMonth(from, to) {
  const months = [];
  for (let month = monthOf(from); month <= monthOf(to); month = addMonths(month, 1)) {
    months.push(month);
  }
  return months;
}

/** Both ends included. */
export function eachDay(from, to) {
  return eachMonth(from, to)
    .flatMap(daysOfMonth)
    .filter((day) => from <= day && day <= to);
}

// Years of days are walked often, so each month's are spelled out once.
const spelledMonths = new Map();

function daysOfMonth(month) {
  if (!spelledMonths.has(month)) {
    const length = dayNumberOf(lastDayOf(month));
    const days = Array.from({ length }, (_, index) => dayIn(month, index + 1));
    spelledMonths.set(month, days);
  }
  return spelledMonths.get(month);
}

export function earlier(a, b) {
  return a < b ? a : b;
}

export function later(a, b) {
  return a > b ? a : b;
}

// No zone changes its clocks at noon, so this local date always exists.
function noonOf(day) {
  return new Date(Number(day.slice(0, 4)), Number(day.slice(5, 7)) - 1, dayNumberOf(day), 12);
}

function toDay(date) {
  return `${date.getFullYear()}-${twoDigits(date.getMonth() + 1)}-${twoDigits(date.getDate())}`;
}

function twoDigits(number) {
  return number < 10 ? `0${number}` : `${number}`;
}
