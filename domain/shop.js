import { HOUR_MS } from "./days.js";
import { LIMITS } from "./limits.js";

// What a family with no routines yet is assumed to earn: one morning and one bedtime.
const USUAL_COINS_A_DAY = 8;
const ROUND_PRICES_FROM = 15;

// A yes is usually given in person, but a no needs explaining whenever the child next looks.
const ANSWER_SHOWN_HOURS = { fulfilled: 24, declined: 7 * 24 };

/** Each child who has routines, with the coins that all of them bring in a week. */
export function weeklyEarnings(children, routines) {
  const running = routines.filter((routine) => routine.active);
  return children
    .map((child) => {
      const own = running.filter((routine) => routine.childIds.includes(child.id));
      const weekly = own.reduce((sum, { coinValue, days }) => sum + coinValue * days.length, 0);
      return { child, weekly };
    })
    .filter(({ weekly }) => weekly > 0);
}

export function daysToEarn(price, { weekly }) {
  return Math.ceil((price * 7) / weekly);
}

/** A round price that takes this family's children about `days` to earn. */
export function priceOfDays(days, earnings) {
  const weekly = earnings.reduce((sum, earner) => sum + earner.weekly, 0) / earnings.length;
  const exact = days * (weekly / 7 || USUAL_COINS_A_DAY);
  const step = exact < ROUND_PRICES_FROM ? 1 : 5;
  return Math.min(LIMITS.price, Math.max(1, Math.floor(exact / step) * step));
}

/** What children can buy, cheapest first. */
export function forSale(rewards) {
  return rewards.filter((reward) => reward.active).sort((a, b) => a.price - b.price);
}

export function coinsToGo(child, reward) {
  return Math.max(0, reward.price - child.coinBalance);
}

/** A bought reward is a ticket while it waits for a parent, and for a while after their answer. */
export function isTicket({ rewardId, status, updatedAt }, now) {
  if (!rewardId) return false;
  const age = Date.parse(now) - Date.parse(updatedAt);
  return status === "pending" || age < ANSWER_SHOWN_HOURS[status] * HOUR_MS;
}
