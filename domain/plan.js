import { addDays, HOUR_MS } from "./days.js";
import { listed } from "./tables.js";

export const FREE_LIMITS = { children: 1, routines: 3, rewards: 5, puzzles: 2 };
export const PREMIUM_LIMITS = { children: 50, routines: 500, rewards: 500, puzzles: 500 };
export const FREE_STATS_DAYS = 30;

const GRACE_MS = 7 * 24 * HOUR_MS;

/** A command issued while premium ran still counts as premium for a week after the lapse. */
export function isPremium(family, now, issuedAt = now) {
  if (!family.premiumUntil) return false;
  const until = Date.parse(family.premiumUntil);
  return Date.parse(issuedAt) < until && Date.parse(now) < until + GRACE_MS;
}

export function isSwitchedOn(record) {
  return record.active !== false;
}

export function isAtFreeLimit(table, records) {
  return counted(records).length >= FREE_LIMITS[table];
}

/** The newest items, which a family without premium can use but not edit. */
export function idsBeyondFreeLimit(table, records) {
  return counted(records)
    .slice(FREE_LIMITS[table])
    .map((record) => record.id);
}

export function firstFreeStatsDay(today) {
  return addDays(today, 1 - FREE_STATS_DAYS);
}

function counted(records) {
  return listed(records).filter(isSwitchedOn);
}
