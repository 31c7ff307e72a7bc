import { PREMIUM_PRODUCT_ID } from "../../domain/storeProduct.js";
import { readFake } from "./readFake.js";

export const FAKE_STORE = "fake";

/** An unsigned receipt that only `createFakeReceipts` accepts. */
export function fakeReceipt({ purchaseId, expiresAt, familyId = null, replacesPurchaseId = null }) {
  const productId = PREMIUM_PRODUCT_ID;
  return JSON.stringify({ purchaseId, productId, expiresAt, familyId, replacesPurchaseId });
}

/** To renew or refund a purchase at the store, change it in `subscriptions`. */
export function createFakeReceipts() {
  const subscriptions = new Map();

  async function verify(store, receipt) {
    const subscription = readFake(receipt);
    if (store !== FAKE_STORE || subscription?.productId !== PREMIUM_PRODUCT_ID) return null;
    subscriptions.set(subscription.purchaseId, subscription);
    return subscription;
  }

  async function refresh(store, purchaseId) {
    return (store === FAKE_STORE && subscriptions.get(purchaseId)) || null;
  }

  return { stores: [FAKE_STORE], verify, refresh, subscriptions };
}
