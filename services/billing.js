import { requireOptionalNativeModule } from "expo";
import { Linking, Platform } from "react-native";
import { PREMIUM_PRODUCT_ID } from "../domain/storeProduct";

const STORES = {
  ios: { store: "apple", manageUrl: "https://apps.apple.com/account/subscriptions" },
  android: { store: "google", manageUrl: "https://play.google.com/store/account/subscriptions" },
};

/**
 * Billing: the app store's own billing, or null in a build without the native module. It only
 * fetches receipts; the server alone decides what one is worth.
 *   store               "apple" or "google"
 *   getProduct()        { productId, price, period }, with `price` in the store's own words
 *   purchase(familyId)  { status: "purchased", receipt }, or a status of "pending" or "cancelled"
 *   entitlement()       { receipt } for the subscription that this store account holds, or null
 *   restore()           the same after asking the store afresh, which may ask for a password
 *   finish(receipt)     tells the store that the server has the purchase
 *   manage()            opens the store's page for changing or cancelling
 */
export function createBilling(native = requireOptionalNativeModule("PennywrenBilling")) {
  if (!native) return null;
  const { store, manageUrl } = STORES[Platform.OS];

  async function entitlement() {
    const receipt = await native.currentReceipt(PREMIUM_PRODUCT_ID);
    return receipt ? { receipt } : null;
  }

  async function restore() {
    await native.sync();
    return entitlement();
  }

  return {
    store,
    getProduct: () => native.getProduct(PREMIUM_PRODUCT_ID),
    purchase: (familyId) => native.purchase(PREMIUM_PRODUCT_ID, familyId),
    entitlement,
    restore,
    finish: (receipt) => native.finish(receipt),
    manage: () => Linking.openURL(manageUrl),
  };
}
