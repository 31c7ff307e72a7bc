import { Refusal } from "../refusal.js";
import { idOnly } from "../schemas/fields.js";
import { buySchema, purchaseIdSchema, rewardSchema } from "../schemas/shop.js";
import { buy, savePurchase } from "./helpers/coins.js";
import { find, findListed, putWithinPlan, saveCommand } from "./helpers/records.js";

export const rewardCommands = {
  "reward.save": saveCommand({
    table: "rewards",
    fields: rewardSchema,
    defaults: () => ({ active: true, archivedAt: null }),
    write: (tx, change, context) => putWithinPlan(tx, "rewards", change, context),
  }),
  "reward.delete": { schema: idOnly, apply: archiveReward },
  "purchase.create": { schema: buySchema, apply: buyReward },
  "purchase.fulfil": { schema: purchaseIdSchema, apply: decidePurchase("fulfilled") },
  "purchase.decline": { schema: purchaseIdSchema, apply: decidePurchase("declined") },
};

async function archiveReward(tx, { id }, { issuedAt }) {
  const reward = await findListed(tx, "rewards", id);
  await tx.put("rewards", { ...reward, active: false, archivedAt: issuedAt });
}

async function buyReward(tx, { childId, rewardId, price: seenPrice, ...seen }, context) {
  const isReplay = await tx.get("purchases", context.id);
  if (isReplay) return;
  const { title, emoji, price, active } = await findListed(tx, "rewards", rewardId);
  if (!active) throw new Refusal("not_for_sale");
  const item = { rewardId, title, emoji, ...seen, price, status: "pending" };
  await buy(tx, { childId, seenPrice, item }, context);

  const child = await tx.get("children", childId);
  if (child.savingForRewardId === rewardId) {
    await tx.put("children", { ...child, savingForRewardId: null });
  }
}

function decidePurchase(status) {
  return async function apply(tx, { purchaseId }, { issuedAt, now }) {
    const purchase = await find(tx, "purchases", purchaseId);
    if (purchase.status !== "pending") throw new Refusal("already_decided");
    await savePurchase(tx, { ...purchase, status, decidedAt: issuedAt, updatedAt: now });

    const { childId, price } = purchase;
    const isRefund = status === "declined";
    await tx.addCoins({
      childId,
      amount: isRefund ? price : 0,
      held: -price,
      kind: isRefund ? "refund" : "purchase",
      sourceId: purchaseId,
      at: issuedAt,
    });
  };
}
