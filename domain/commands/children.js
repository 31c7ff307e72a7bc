import { dayOf } from "../days.js";
import { readMoves, withMove } from "../history.js";
import { adjustmentSchema, childChoicesSchema, childSchema } from "../schemas/child.js";
import { idOnly } from "../schemas/fields.js";
import { historyOn } from "./helpers/coins.js";
import { find, findListed, putWithinPlan, saveCommand } from "./helpers/records.js";
import { refreshStreak } from "./helpers/streaks.js";

const NEW_CHILD = {
  coinBalance: 0,
  heldCoins: 0,
  currentStreak: 0,
  bestStreak: 0,
  streakMark: null,
  oneStepMode: false,
  readAloud: false,
  savingForRewardId: null,
  pictureSecret: null,
};

export const childCommands = {
  "child.save": saveCommand({
    table: "children",
    fields: childSchema,
    defaults: () => NEW_CHILD,
    write: (tx, change, context) => putWithinPlan(tx, "children", change, context),
  }),
  // Apart from `child.save`, so that a child's own choices never meet a plan's limit.
  "child.choose": { schema: childChoicesSchema, apply: choose },
  "child.delete": { schema: idOnly, apply: deleteChild },
  "child.recount": { schema: idOnly, apply: recount },
  "coins.adjust": { schema: adjustmentSchema, apply: adjustCoins },
};

async function choose(tx, { childId, ...choices }) {
  const child = await find(tx, "children", childId);
  if (choices.savingForRewardId) await findListed(tx, "rewards", choices.savingForRewardId);
  await tx.put("children", { ...child, ...choices });
}

async function recount(tx, { id }, context) {
  await find(tx, "children", id);
  await refreshStreak(tx, id, context.today, context);
}

async function deleteChild(tx, { id }) {
  await find(tx, "children", id);
  for (const routine of await tx.list("routines")) {
    if (!routine.periods.some((period) => period.childIds.includes(id))) continue;
    const periods = routine.periods.map((period) => withoutChild(period, id));
    await tx.put("routines", { ...withoutChild(routine, id), periods });
  }
  for (const puzzle of await tx.list("puzzles")) {
    if (!puzzle.unlockedBy.includes(id)) continue;
    const unlockedBy = puzzle.unlockedBy.filter((childId) => childId !== id);
    await tx.put("puzzles", { ...puzzle, unlockedBy });
  }
  await tx.remove("children", id);
}

function withoutChild(schedule, id) {
  return { ...schedule, childIds: schedule.childIds.filter((childId) => childId !== id) };
}

async function adjustCoins(tx, { childId, amount: asked, reason }, { id, issuedAt, family }) {
  const child = await find(tx, "children", childId);
  const date = dayOf(issuedAt, family.timeZone);
  const history = await historyOn(tx, childId, date);
  const amount = Math.max(asked, -child.coinBalance);
  const isReplay = readMoves(history).some((move) => move.id === id);
  if (amount === 0 || isReplay) return;

  const kind = "adjustment";
  await tx.put("history", withMove(history, { id, date, kind, amount, title: reason, emoji: "" }));
  await tx.addCoins({ childId, amount, held: 0, kind, sourceId: id, at: issuedAt });
}
