/** The one subscription, which has the same id in both stores. */
export const PREMIUM_PRODUCT_ID = "premium.monthly";
