import bcrypt from "bcryptjs";

import { randomBytes } from "./random";

export const PIN_LENGTH = 4;

// Without a JIT, cost 10 takes seconds on a phone. Four digits are guarded by the lock, not the hash.
const HASH_COST = 6;
const TRIES_BEFORE_LOCK = 5;
const LOCK_MS = 60_000;

bcrypt.setRandomFallback((length) => [...randomBytes(length)]);

export function hashPin(pin) {
  return bcrypt.hashSync(pin, HASH_COST);
}

/** Checks one try and counts it, in `preferences` so that a restart forgets nothing. */
export function tryPin(pin, pinHash, preferences) {
  const { wrongPins, pinLockedAt } = preferences.getState();
  if (lockSecondsLeft(pinLockedAt, Date.now()) > 0) return false;

  const isRight = bcrypt.compareSync(pin, pinHash);
  if (isRight) preferences.save({ wrongPins: 0 });
  else if (wrongPins + 1 < TRIES_BEFORE_LOCK) preferences.save({ wrongPins: wrongPins + 1 });
  else preferences.save({ wrongPins: 0, pinLockedAt: Date.now() });
  return isRight;
}

export function lockSecondsLeft(pinLockedAt, now) {
  if (pinLockedAt === null) return 0;
  // The distance, so a clock that is set back cannot stretch the lock to hours.
  return Math.max(0, Math.ceil((LOCK_MS - Math.abs(now - pinLockedAt)) / 1000));
}
