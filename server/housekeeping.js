import { subDays } from "date-fns/subDays";
import { SESSION_DAYS } from "./accounts/secrets.js";
import { recheckSubscription } from "./family/premium.js";

const EVERY_MS = 60_000;
const CHECKS_A_ROUND = 100;

/** Every server does this. Each step is safe to run on several at once. */
export async function keepHouse(parts) {
  const { store, receipts, clock } = parts;
  const now = clock.now();
  await store.codes.removeExpired(now);
  await store.attempts.removeExpired(now);
  await store.sessions.endUnusedSince(subDays(now, SESSION_DAYS));

  for (let checked = 0; receipts && checked < CHECKS_A_ROUND; checked += 1) {
    if (!(await recheckSubscription(parts))) break;
  }
}

/** Returns a function that stops it. */
export function startHousekeeping(parts) {
  const timer = setInterval(
    () => parts.background.run("housekeeping", () => keepHouse(parts)),
    EVERY_MS,
  );
  return () => clearInterval(timer);
}
