import { randomUUID } from "node:crypto";
import { fromZonedTime } from "date-fns-tz/fromZonedTime";

import { runCommand } from "../domain/commands/index.js";
import { dayOf, EVERY_WEEKDAY } from "../domain/days.js";
import { runIdOf } from "../domain/runs.js";

const MORNING_STEPS = [
  ["Get dressed", "👕"],
  ["Eat breakfast", "🥣"],
  ["Brush my teeth", "🪥"],
];

/**
 * What a family does, through the real commands. `transact(work)` gives `work` a `tx`, in memory or
 * on a server's store; `now()` is an ISO instant.
 */
export function familyActions({ familyId, parentUid, timeZone, transact, now }) {
  const today = () => dayOf(now(), timeZone);
  const get = (table, id) => transact((tx) => tx.get(table, id));

  async function run(type, input, { id = randomUUID(), issuedAt = now() } = {}) {
    const context = { familyId, parentUid, now: now() };
    await transact((tx) => runCommand(tx, { id, type, issuedAt, input }, context));
    return id;
  }

  async function add(type, table, fields) {
    const id = randomUUID();
    await run(type, { id, ...fields });
    return get(table, id);
  }

  function keyOf(routine, child, date = today()) {
    return { routineId: routine.id, childId: child.id, date };
  }

  const actions = {
    familyId,
    timeZone,
    now,
    today,
    run,
    get,
    keyOf,
    list: (table, childId) => transact((tx) => tx.list(table, childId)),
    instantAt: (day, time) => fromZonedTime(`${day}T${time}`, timeZone).toISOString(),
    getRun: (...run) => get("runs", runIdOf(keyOf(...run))),

    addChild: (fields) =>
      add("child.save", "children", { name: "Ava", avatar: "🦊", color: "coral", ...fields }),

    /** `steps` are [label, icon, seconds?]. By default: Morning, daily, three steps, five coins. */
    addRoutine: (children, { steps = MORNING_STEPS, ...fields } = {}) =>
      add("routine.save", "routines", {
        title: "Morning",
        icon: "🌞",
        childIds: [children].flat().map((child) => child.id),
        coinValue: 5,
        days: EVERY_WEEKDAY,
        startTime: "07:00",
        steps: steps.map(([label, icon, seconds = null]) => {
          return { id: randomUUID(), label, icon, seconds };
        }),
        ...fields,
      }),

    addReward: (fields) =>
      add("reward.save", "rewards", { title: "Movie night", price: 8, emoji: "🍿", ...fields }),
    addPuzzle: (fields) => add("puzzle.save", "puzzles", { pieces: 9, price: 4, ...fields }),
    addDayOff: (child, from, fields) =>
      add("dayOff.save", "daysOff", { childId: child.id, from, to: from, ...fields }),

    giveCoins: (child, amount, reason = "Helping out") =>
      run("coins.adjust", { childId: child.id, amount, reason }),
    buy: (child, { id, price }) =>
      run("purchase.create", { childId: child.id, rewardId: id, price }),
    unlock: (child, { id, price }) =>
      run("puzzle.unlock", { childId: child.id, puzzleId: id, price }),

    async tick(routine, child, date, steps = routine.steps) {
      for (const { id: stepId } of steps) {
        await run("run.tick", { ...keyOf(routine, child, date), stepId });
      }
    },

    /** Ticks every step and submits. */
    async finish(...which) {
      await actions.tick(...which);
      await run("run.submit", keyOf(...which));
    },

    approve: (...which) => run("run.approve", { runId: runIdOf(keyOf(...which)) }),
    undo: (...which) => run("run.undo", { runId: runIdOf(keyOf(...which)) }),

    async reject(routine, child, date, fields) {
      const { id: runId, round } = await actions.getRun(routine, child, date);
      await run("run.reject", { runId, round, ...fields });
    },

    /** Finishes and approves. */
    async complete(...which) {
      await actions.finish(...which);
      await actions.approve(...which);
    },
  };
  return actions;
}
