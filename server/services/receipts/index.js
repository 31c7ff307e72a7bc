import { configuredVendors } from "../serviceSettings.js";
import { createAppStore } from "./appStore.js";
import { createPlayStore } from "./playStore.js";

/**
 * Asks a store how a subscription stands now: `verify` by a device's receipt, `refresh` by the
 * `purchaseId` from an earlier answer. Both resolve to
 * `{ purchaseId, productId, expiresAt, familyId, replacesPurchaseId }`, or to null when it is not a
 * paid-for purchase of premium, and throw when the store cannot be reached. `expiresAt` includes
 * the store's grace period, and is in the past after a refund.
 */
export function createReceipts(env, { fetch = globalThis.fetch } = {}) {
  const stores = configuredVendors({
    apple: createAppStore(env, fetch),
    google: createPlayStore(env, fetch),
  });
  if (!stores) return null;

  async function verify(store, receipt) {
    return stores.get(store)?.verify(receipt) ?? null;
  }

  async function refresh(store, purchaseId) {
    return stores.get(store)?.refresh(purchaseId) ?? null;
  }

  return { stores: [...stores.keys()], verify, refresh };
}
