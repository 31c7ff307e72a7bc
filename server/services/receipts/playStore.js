import { PREMIUM_PRODUCT_ID } from "../../../domain/storeProduct.js";
import { openGoogleAccount } from "../googleAccount.js";
import { appId, isConfigured } from "../serviceSettings.js";
import { VendorError } from "../vendorError.js";

const SETTING = "PLAY_SERVICE_ACCOUNT_FILE";
const APPLICATIONS = "https://androidpublisher.googleapis.com/androidpublisher/v3/applications";
const UNKNOWN_TOKEN_STATUSES = [400, 404, 410];
const STATES_WITH_ACCESS = ["ACTIVE", "IN_GRACE_PERIOD", "CANCELED"];
const STATES_NEVER_PAID = ["PENDING", "PENDING_PURCHASE_CANCELED"];

export function createPlayStore(env, fetch) {
  if (!isConfigured(env, [SETTING])) return null;
  const account = openGoogleAccount(env, SETTING, { scope: "androidpublisher", fetch });
  const purchases = `${APPLICATIONS}/${appId(env)}/purchases`;

  async function request(path, options) {
    try {
      return await account.request({ url: purchases + path, ...options });
    } catch (error) {
      // The library's error holds the whole request, purchase token included.
      throw new VendorError("Google Play gave no answer", error.status ?? error.code);
    }
  }

  async function lookUp(purchaseToken) {
    const token = encodeURIComponent(purchaseToken);
    const { status, data: purchase } = await request(`/subscriptionsv2/tokens/${token}`, {
      validateStatus: (code) => code === 200 || UNKNOWN_TOKEN_STATUSES.includes(code),
    });
    if (status !== 200) return null;

    const state = purchase.subscriptionState.replace("SUBSCRIPTION_STATE_", "");
    const item = purchase.lineItems.find(({ productId }) => productId === PREMIUM_PRODUCT_ID);
    if (!item || STATES_NEVER_PAID.includes(state)) return null;

    // Google refunds a purchase that is not acknowledged within three days.
    const hasAccess = STATES_WITH_ACCESS.includes(state);
    if (hasAccess && purchase.acknowledgementState === "ACKNOWLEDGEMENT_STATE_PENDING") {
      const path = `/subscriptions/${item.productId}/tokens/${token}:acknowledge`;
      await request(path, { method: "POST", data: {} });
    }

    const expiry = Date.parse(item.expiryTime);
    return {
      purchaseId: purchaseToken,
      productId: item.productId,
      expiresAt: new Date(hasAccess ? expiry : Math.min(expiry, Date.now())).toISOString(),
      familyId: purchase.externalAccountIdentifiers?.obfuscatedExternalAccountId ?? null,
      replacesPurchaseId: purchase.linkedPurchaseToken ?? null,
    };
  }

  return { verify: lookUp, refresh: lookUp };
}
