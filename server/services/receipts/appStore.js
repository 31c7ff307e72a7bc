import { Status } from "@apple/app-store-server-library";
import { PREMIUM_PRODUCT_ID } from "../../../domain/storeProduct.js";
import { isConfigured } from "../serviceSettings.js";
import { VendorError } from "../vendorError.js";
import { openAppStoreClients } from "./appStoreClient.js";

const SETTINGS = [
  "APP_STORE_KEY_FILE",
  "APP_STORE_KEY_ID",
  "APP_STORE_ISSUER_ID",
  "APP_STORE_APP_ID",
  "APP_STORE_ROOT_CERT_FILE",
];

export function createAppStore(env, fetch) {
  if (!isConfigured(env, SETTINGS)) return null;
  const clients = openAppStoreClients(env, fetch);

  async function verify(receipt) {
    for (const client of clients) {
      const signed = await client.verifier.verifyAndDecodeTransaction(receipt).catch(() => null);
      // A receipt keeps its signature after a refund, so its own dates prove nothing.
      if (signed?.productId === PREMIUM_PRODUCT_ID) {
        return lookUp(client, signed.originalTransactionId);
      }
    }
    return null;
  }

  async function refresh(purchaseId) {
    const [name, transactionId] = purchaseId.split(":");
    const client = clients.find(({ environment }) => environment === name);
    return client ? lookUp(client, transactionId) : null;
  }

  return { verify, refresh };
}

async function lookUp({ environment, api, verifier }, transactionId) {
  const latest = await fetchLatest(api, transactionId);
  if (!latest) return null;
  const transaction = await verifier.verifyAndDecodeTransaction(latest.signedTransactionInfo);
  const renewal = await verifier.verifyAndDecodeRenewalInfo(latest.signedRenewalInfo);
  if (transaction.productId !== PREMIUM_PRODUCT_ID) return null;

  const inGrace = latest.status === Status.BILLING_GRACE_PERIOD;
  const paidUntil = inGrace ? renewal.gracePeriodExpiresDate : transaction.expiresDate;
  return {
    purchaseId: `${environment}:${transactionId}`,
    productId: transaction.productId,
    expiresAt: new Date(transaction.revocationDate ?? paidUntil).toISOString(),
    familyId: transaction.appAccountToken?.toLowerCase() || null,
    replacesPurchaseId: null,
  };
}

async function fetchLatest(api, transactionId) {
  try {
    const { data: groups } = await api.getAllSubscriptionStatuses(transactionId);
    return groups
      .flatMap((group) => group.lastTransactions)
      .find(({ originalTransactionId }) => originalTransactionId === transactionId);
  } catch (error) {
    if (error.httpStatusCode === 404) return null;
    throw new VendorError(
      "The App Store gave no answer",
      error.httpStatusCode ?? error.cause?.code,
    );
  }
}
