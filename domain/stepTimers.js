import { HOUR_MS } from "./days.js";

// A timer is { at, leftMs, isRunning }: what was left at the instant `at`. Nothing counts down, so it
// is right however long the app was asleep. `timers` holds them by id.

const FORGOTTEN_AFTER_MS = 24 * HOUR_MS;

export function timerIdOf(runId, stepId) {
  return `${runId}:${stepId}`;
}

export function msLeft({ at, leftMs, isRunning }, now) {
  return isRunning ? Math.max(0, leftMs - Math.max(0, now - at)) : leftMs;
}

/** Starts, pauses or resumes. One that has run out starts again. */
export function withTimerPressed(timers, id, { seconds, now }) {
  const leftMs = timers[id] ? msLeft(timers[id], now) : 0;
  const timer = leftMs
    ? { at: now, leftMs, isRunning: !timers[id].isRunning }
    : { at: now, leftMs: seconds * 1000, isRunning: true };
  const recent = Object.entries(timers).filter(([, { at }]) => now - at < FORGOTTEN_AFTER_MS);
  return { ...Object.fromEntries(recent), [id]: timer };
}

export function withoutTimer(timers, id) {
  const { [id]: dropped, ...others } = timers;
  return others;
}

/** The running timers that have reached their end, stopped. */
export function timersRunOut(timers, now) {
  return Object.entries(timers)
    .filter(([, timer]) => timer.isRunning && msLeft(timer, now) === 0)
    .map(([id, { at, leftMs }]) => [id, { at: at + leftMs, leftMs: 0, isRunning: false }]);
}
