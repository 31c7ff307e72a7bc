import { dayOf, monthOf } from "../../days.js";
import { emptyHistory, historyIdOf, withMove } from "../../history.js";
import { Refusal } from "../../refusal.js";
import { find } from "./records.js";

export async function historyOn(tx, childId, date) {
  const month = monthOf(date);
  return (await tx.get("history", historyIdOf(childId, month))) ?? emptyHistory(childId, month);
}

/** Pays for `item` at its current price, which may be lower than the child saw but not higher. */
export async function buy(tx, { childId, seenPrice, item }, { id, issuedAt, now, family }) {
  const child = await find(tx, "children", childId);
  const { price, status } = item;
  if (price > seenPrice) throw new Refusal("price_raised", { price });
  if (price > child.coinBalance) throw new Refusal("not_enough_coins");

  const isPending = status === "pending";
  await savePurchase(tx, {
    id,
    childId,
    rewardId: null,
    puzzleId: null,
    ...item,
    date: dayOf(issuedAt, family.timeZone),
    createdAt: issuedAt,
    decidedAt: isPending ? null : issuedAt,
    updatedAt: now,
  });
  const held = isPending ? price : 0;
  await tx.addCoins({
    childId,
    amount: -price,
    held,
    kind: "purchase",
    sourceId: id,
    at: issuedAt,
  });
}

export async function savePurchase(tx, purchase) {
  await tx.put("purchases", purchase);
  const history = await historyOn(tx, purchase.childId, purchase.date);
  const move = { ...purchase, kind: moveKindOf(purchase), amount: -purchase.price };
  await tx.put("history", withMove(history, move));
}

function moveKindOf(purchase) {
  if (purchase.status === "declined") return "declined";
  return purchase.puzzleId ? "puzzle" : "reward";
}
