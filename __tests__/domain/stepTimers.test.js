import { expect, test } from "@jest/globals";

import { HOUR_MS } from "../../domain/days.js";
import { msLeft, timersRunOut, withTimerPressed } from "../../domain/stepTimers.js";

function pressedAt(...instants) {
  return instants.reduce(
    (timers, now) => withTimerPressed(timers, "teeth", { seconds: 120, now }),
    {},
  );
}

test("time spent paused does not count", () => {
  expect(msLeft(pressedAt(0, 30_000).teeth, HOUR_MS)).toBe(90_000);
  expect(msLeft(pressedAt(0, 30_000, HOUR_MS).teeth, HOUR_MS + 10_000)).toBe(80_000);
});

test("a timer that ran out while the app slept knows when it ended", () => {
  expect(timersRunOut(pressedAt(0), 119_999)).toEqual([]);
  expect(timersRunOut(pressedAt(0), HOUR_MS)).toEqual([
    ["teeth", { at: 120_000, leftMs: 0, isRunning: false }],
  ]);
});

test("a finished timer starts again in full", () => {
  expect(msLeft(pressedAt(0, HOUR_MS).teeth, HOUR_MS + 1000)).toBe(119_000);
});

test("a clock put back never shows more than the whole time", () => {
  expect(msLeft(pressedAt(HOUR_MS).teeth, 0)).toBe(120_000);
});

test("yesterday's timers are forgotten", () => {
  const timers = withTimerPressed(pressedAt(0), "reading", { seconds: 600, now: 25 * HOUR_MS });
  expect(Object.keys(timers)).toEqual(["reading"]);
});
