import { addDays, EVERY_WEEKDAY } from "../../domain/days.js";
import { runIdOf } from "../../domain/runs.js";
import { listed } from "../../domain/tables.js";

export const newChild = (dice) => ({ id: dice.uuid(), name: "Ava", avatar: "🦊", color: "teal" });
export const newReward = (dice) => ({ id: dice.uuid(), title: "Film", price: 6, emoji: "🎬" });
export const newPuzzle = (dice) => ({ id: dice.uuid(), pieces: 9, price: 4 });

export function newRoutine(dice, childIds) {
  const schedule = { childIds, days: EVERY_WEEKDAY, startTime: "07:00" };
  return { id: dice.uuid(), title: "Morning", coinValue: 5, steps: someSteps(dice), ...schedule };
}

// Few ids, so that edits on two devices collide.
function someSteps(dice) {
  const ids = dice.pick([["a"], ["a", "b"], ["c", "a"]]);
  return ids.map((id) => ({ id, label: id, icon: "⭐" }));
}

/** Something a child or a parent could do from what a device shows, as `[{ type, input }]`. */
export function chooseCommands(dice, { tables, today }) {
  const isStillLoading = !today;
  if (isStillLoading) return [];

  const one = (type, input) => [{ type, input }];
  const any = (table, fits = () => true) => dice.pick([...tables[table].values()].filter(fits));
  const withStatus = (table, status) => any(table, (record) => record.status === status);
  const [child, routine, reward, puzzle] = ["children", "routines", "rewards", "puzzles"].map(
    (table) => dice.pick(listed(tables[table].values())),
  );
  if (!child) return one("child.save", newChild(dice));
  if (!routine) return one("routine.save", newRoutine(dice, [child.id]));
  if (!reward) return one("reward.save", newReward(dice));
  if (!puzzle) return one("puzzle.save", newPuzzle(dice));

  const childId = child.id;
  const lately = addDays(today, -dice.below(4));
  const key = { routineId: routine.id, childId, date: today, routineRevision: routine.revision };
  const round = tables.runs.get(runIdOf(key))?.round ?? 0;
  const tick = (step) => one("run.tick", { ...key, stepId: step.id });
  const submit = one("run.submit", { ...key, round, coinValue: routine.coinValue });
  const [begun, submitted, approved] = ["in_progress", "submitted", "approved"].map((status) =>
    withStatus("runs", status),
  );
  const [pending, dayOff, entry] = [
    withStatus("purchases", "pending"),
    any("daysOff"),
    any("entries"),
  ];
  const sealed = { keyVersion: 1, ciphertext: `${dice.below(1e6)}`, nonce: "bm9uY2U=" };
  const routineEdits = [
    { coinValue: 1 + dice.below(9) },
    { steps: someSteps(dice) },
    { active: dice.chance(0.7) },
    { childIds: [...tables.children.keys()] },
    { days: dice.pick([[1, 3, 5], EVERY_WEEKDAY]) },
  ];
  const [kind, doomed] = dice.pick(Object.entries({ child, routine, reward, puzzle }));

  const choices = [
    [6, tick(dice.pick(routine.steps))],
    [8, [...routine.steps.flatMap(tick), ...submit]],
    [
      2,
      begun &&
        one("run.untick", { ...begun, tickIds: begun.ticks.slice(0, 1).map(({ id }) => id) }),
    ],
    [10, submitted && one("run.approve", { runId: submitted.id })],
    [3, submitted && one("run.reject", { runId: submitted.id, round: submitted.round })],
    [4, approved && one("run.undo", { runId: approved.id })],
    [3, one("run.markDone", { ...key, date: lately })],
    [4, one("purchase.create", { childId, rewardId: reward.id, price: reward.price })],
    [
      4,
      pending &&
        one(dice.pick(["purchase.fulfil", "purchase.decline"]), { purchaseId: pending.id }),
    ],
    [2, one("puzzle.unlock", { childId, puzzleId: puzzle.id, price: puzzle.price })],
    [2, one("puzzle.place", { childId, puzzleId: puzzle.id, piece: dice.below(9) })],
    [3, one("coins.adjust", { childId, amount: dice.pick([-7, 3, 10]), reason: "Because" })],
    [3, one("routine.save", { id: routine.id, ...dice.pick(routineEdits) })],
    [1, one("reward.save", { id: reward.id, price: 1 + dice.below(9) })],
    [1, one("dayOff.save", { id: dice.uuid(), childId, from: lately, to: lately })],
    [1, dayOff && one("dayOff.delete", { id: dayOff.id })],
    [
      1,
      one("entry.save", { id: dice.uuid(), authorType: "child", childId, date: today, ...sealed }),
    ],
    [
      1,
      entry &&
        one("entry.save", { id: entry.id, date: addDays(today, -dice.below(40)), ...sealed }),
    ],
    [1, entry && one("entry.delete", { id: entry.id })],
    [
      1,
      one("family.update", {
        timeZone: dice.pick(["Europe/Berlin", "America/New_York", "Asia/Tokyo"]),
      }),
    ],
    [1, one(`${kind}.delete`, { id: doomed.id })],
  ];
  return dice.weighted(choices.filter(([, commands]) => commands));
}
