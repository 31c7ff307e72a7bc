import fc from "fast-check";

import { addDays, EVERY_WEEKDAY } from "../domain/days.js";
import { Refusal } from "../domain/refusal.js";
import { createMemoryFamily } from "./memoryFamily.js";

const nth = (items, number) => items[number % items.length];

// Each event gets the family, a `which` of [routine, child, date], and the numbers drawn for it.
const EVENTS = {
  nextDay: (family, _, { time }) => family.setClock(addDays(family.today(), 1), time),
  daysPass: (family, _, { number }) => family.setClock(addDays(family.today(), 1 + (number % 14))),
  tick: (family, which, { number }) => family.tick(...which, [nth(which[0].steps, number)]),
  finish: (family, which) => family.finish(...which),
  complete: (family, which) => family.complete(...which),
  markDone: (family, which) => family.run("run.markDone", family.keyOf(...which)),
  undo: (family, [routine, child]) => family.undo(routine, child),
  adjust: (family, [, child], { number }) => family.giveCoins(child, (number % 40) - 20),
  dayOff: (family, [routine, child], { number, flag }) => {
    const from = addDays(family.today(), 2 - (number % 25));
    return family.addDayOff(child, from, {
      to: addDays(from, number % 4),
      routineId: flag ? routine.id : null,
    });
  },
  edit: (family, [{ id }], { days, number }) =>
    family.run("routine.save", { id, days, coinValue: 1 + (number % 9) }),
  switch: (family, [{ id }], { flag }) => family.run("routine.save", { id, active: flag }),
  reassign: (family, [{ id }, child]) => family.run("routine.save", { id, childIds: [child.id] }),
  addRoutine: (family, [, child], { days }) => family.addRoutine(child, { days }),
  deleteRoutine: (family, [{ id }], { flag }) => flag && family.run("routine.delete", { id }),

  async goodDay(family, [, child], draw) {
    for (const { routine } of family.timeline(child).dayAt(family.today()).routines) {
      await (draw.number % 5 ? family.complete : family.finish)(routine, child).catch(ifRefused);
    }
    EVENTS.nextDay(family, null, draw);
  },
  async decideLate(family, _, { number }) {
    const waiting = (await family.list("runs")).filter((run) => run.status === "submitted");
    const run = nth(waiting, number);
    const type = number % 3 ? "run.approve" : "run.reject";
    if (run) await family.run(type, { runId: run.id, round: run.round });
  },
  async endDayOff(family, _, { number }) {
    const dayOff = nth(await family.list("daysOff"), number);
    if (dayOff) await family.run("dayOff.delete", dayOff);
  },
  async shop(family, [, child], { number, flag }) {
    const price = 1 + (number % 12);
    if (flag) await family.buy(child, await family.addReward({ price }));
    else await family.unlock(child, await family.addPuzzle({ price }));
  },
  async decidePurchase(family, _, { number, flag }) {
    const purchase = nth(await family.list("purchases"), number);
    const type = flag ? "purchase.fulfil" : "purchase.decline";
    if (purchase) await family.run(type, { purchaseId: purchase.id });
  },
};

/** Weeks of anything a family can do, in any order, with good days often enough to make streaks. */
export const anyLife = fc.array(
  fc.record({
    event: fc.oneof(
      { weight: 2, arbitrary: fc.constantFrom(...Object.keys(EVENTS)) },
      { weight: 1, arbitrary: fc.constant("goodDay") },
    ),
    childNumber: fc.constantFrom(0, 0, 0, 1),
    routineNumber: fc.nat(9),
    daysAgo: fc.constantFrom(0, 0, 0, 1, 2, 7, 15),
    number: fc.nat(999),
    flag: fc.boolean(),
    time: fc.constantFrom("06:00", "12:00", "23:59"),
    days: fc.subarray(EVERY_WEEKDAY, { minLength: 1 }),
  }),
  { minLength: 20, maxLength: 120, size: "max" },
);

/** Plays `anyLife` on a new family of two children. `afterEach(family, event)` sees every step. */
export async function playLife(events, afterEach) {
  const family = createMemoryFamily();
  const children = [await family.addChild(), await family.addChild({ name: "Leo" })];
  await family.addRoutine(children);
  await family.addRoutine(children[0], { title: "Homework", days: [1, 3, 5], startTime: "16:00" });

  for (const draw of events) {
    const routine = nth(await family.list("routines"), draw.routineNumber);
    const which = [routine, children[draw.childNumber], addDays(family.today(), -draw.daysAgo)];
    await Promise.resolve(EVENTS[draw.event](family, which, draw)).catch(ifRefused);
    await afterEach?.(family, draw.event);
  }
  return { family, children };
}

function ifRefused(error) {
  if (!(error instanceof Refusal)) throw error;
}
