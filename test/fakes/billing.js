import { HOUR_MS } from "../../domain/days.js";
import { PREMIUM_PRODUCT_ID } from "../../domain/storeProduct.js";
import { FAKE_STORE, fakeReceipt } from "./receipts.js";

const MONTH_MS = 30 * 24 * HOUR_MS;

/**
 * A Billing with no store behind it. Set `outcome` to "succeed", "cancel", "fail", "pend" or
 * "expire" (which sells a subscription that has already run out).
 */
export function createFakeBilling() {
  let owned = null;

  async function purchase(familyId) {
    const { outcome } = billing;
    if (outcome === "fail") throw new Error("The store refused the payment.");
    if (outcome === "cancel") return { status: "cancelled" };

    const expiresAt = new Date(Date.now() + (outcome === "expire" ? -MONTH_MS : MONTH_MS));
    const purchaseId = `${familyId}:${Date.now()}`;
    owned = { receipt: fakeReceipt({ purchaseId, expiresAt, familyId }) };
    return outcome === "pend" ? { status: "pending" } : { status: "purchased", ...owned };
  }

  // A pending purchase goes through once the outcome is set to something else.
  async function entitlement() {
    return billing.outcome === "pend" ? null : owned;
  }

  const billing = {
    outcome: "succeed",
    finished: [],
    store: FAKE_STORE,
    getProduct: async () => ({ productId: PREMIUM_PRODUCT_ID, price: "$3.99", period: "month" }),
    purchase,
    entitlement,
    restore: entitlement,
    finish: async (receipt) => billing.finished.push(receipt),
    manage: null,
  };
  return billing;
}
