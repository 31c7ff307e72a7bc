import { addDays } from "date-fns/addDays";
import { addHours } from "date-fns/addHours";
import { min } from "date-fns/min";
import { ApiError } from "../apiError.js";

// The stores go on trying a failed payment for this long.
const BILLING_RETRY_DAYS = 60;

/** Weekly to learn of a refund, hourly around the expiry, then daily while it could still renew. */
function nextCheck(expiresAt, now) {
  const dayBefore = addDays(expiresAt, -1);
  if (now < dayBefore) return min([dayBefore, addDays(now, 7)]);
  if (now < new Date(expiresAt)) return min([expiresAt, addHours(now, 1)]);
  if (now < addDays(expiresAt, 1)) return addHours(now, 1);
  return now < addDays(expiresAt, BILLING_RETRY_DAYS) ? addDays(now, 1) : null;
}

/** Saves them, and gives the family premium until the latest end of any. Resolves to that one. */
function saveEntitlements(store, familyId, entitlements) {
  return store.withFamily(familyId, async (tx) => {
    for (const entitlement of entitlements) {
      if (!(await tx.saveEntitlement(entitlement))) throw new ApiError("receipt_in_use");
    }
    const all = await tx.listEntitlements();
    const longest = all.reduce((a, b) => (a.expiresAt > b.expiresAt ? a : b));
    const family = await tx.get("families", familyId);
    if (family.premiumUntil !== longest.expiresAt) {
      await tx.put("families", { ...family, premiumUntil: longest.expiresAt });
    }
    return longest;
  });
}

/** Records what a store has said of a subscription. */
export function saveSubscription({ store, clock }, familyId, source, subscription) {
  const { purchaseId, productId, expiresAt, replacesPurchaseId } = subscription;
  const now = clock.now();
  const current = { source, purchaseId, productId, expiresAt, checkAt: nextCheck(expiresAt, now) };
  const retired = {
    ...current,
    purchaseId: replacesPurchaseId,
    expiresAt: now.toISOString(),
    checkAt: null,
  };
  return saveEntitlements(store, familyId, replacesPurchaseId ? [retired, current] : [current]);
}

/** Premium from whoever runs the server. A new grant replaces the last. */
export function grantPremium(store, familyId, expiresAt) {
  const grant = {
    source: "operator",
    purchaseId: familyId,
    productId: "granted",
    expiresAt,
    checkAt: null,
  };
  return saveEntitlements(store, familyId, [grant]);
}

/** Asks its store about one subscription that is due a check. False when none is. */
export async function recheckSubscription(parts) {
  const { store, receipts, clock, background } = parts;
  const now = clock.now();
  const due = await store.entitlements.claimDue(now, addHours(now, 1));
  if (!due) return false;

  await background.run("checking a subscription", async () => {
    const subscription = await receipts.refresh(due.source, due.purchaseId);
    await saveSubscription(parts, due.familyId, due.source, subscription ?? due);
  });
  return true;
}
