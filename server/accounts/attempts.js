import { addMinutes } from "date-fns/addMinutes";
import { ApiError } from "../apiError.js";

const ALLOWANCES = {
  password: { max: 10, minutes: 5 },
  invite: { max: 10, minutes: 5 },
  resetCode: { max: 10, minutes: 5 },
  resetMail: { max: 5, minutes: 60 },
};

function keyOf(secrets, kind, subject) {
  return secrets.digest(`${kind}:${subject}`);
}

/** Counts a try, and resolves to the seconds to wait: 0 while it is within the allowance. */
export async function countAttempt({ store, secrets, clock }, kind, subject) {
  const { max, minutes } = ALLOWANCES[kind];
  const now = clock.now();
  const key = keyOf(secrets, kind, subject);
  const { count, expiresAt } = await store.attempts.add({
    key,
    max,
    now,
    expiresAt: addMinutes(now, minutes),
  });
  return count > max ? Math.ceil((new Date(expiresAt) - now) / 1000) : 0;
}

export function forgetAttempts({ store, secrets }, kind, subject) {
  return store.attempts.clear(keyOf(secrets, kind, subject));
}

/**
 * Resolves to what `check` finds, unless too many guesses have found nothing. A guess is counted
 * before it is checked, so sending many at once gains none.
 */
export async function guess(parts, kind, subject, check) {
  const retryAfter = await countAttempt(parts, kind, subject);
  if (retryAfter > 0) throw new ApiError("locked", { retryAfter });
  const found = await check();
  if (found) await forgetAttempts(parts, kind, subject);
  return found;
}
