import { jwtVerify, SignJWT } from "jose";
import { PREMIUM_PRODUCT_ID } from "../../domain/storeProduct.js";
import { issueReceiptChain } from "./certificates.js";
import { bearerToken } from "./vendors.js";

const HOSTS = { Production: "api.storekit.apple.com", Sandbox: "api.storekit-sandbox.apple.com" };
const ACTIVE = 1;
const TRANSACTION_NOT_FOUND = 4040010;

export function signWithChain({ x5c, privateKey }, payload) {
  return new SignJWT({ ...payload, signedDate: Date.now() })
    .setProtectedHeader({ alg: "ES256", x5c })
    .sign(privateKey);
}

export async function mockAppStore({ routes, saveFile, issueAppleKey }) {
  const chain = await issueReceiptChain();
  const apiKey = issueAppleKey("store.p8");
  const purchases = new Map();

  for (const [environment, host] of Object.entries(HOSTS)) {
    routes.get(`/${host}/inApps/v1/subscriptions/:id`, async (request, response) => {
      await jwtVerify(bearerToken(request), apiKey.publicKey, { issuer: "issuer-1" });
      const purchase = purchases.get(request.params.id);
      if (purchase?.transaction.environment !== environment) {
        return response.status(404).json({ errorCode: TRANSACTION_NOT_FOUND });
      }
      const latest = {
        originalTransactionId: request.params.id,
        status: purchase.status,
        signedTransactionInfo: await signWithChain(chain, purchase.transaction),
        signedRenewalInfo: await signWithChain(chain, { environment, ...purchase.renewal }),
      };
      response.json({ environment, data: [{ lastTransactions: [latest] }] });
    });
  }

  /** Changing the result's `status`, `transaction` or `renewal` changes what the store answers. */
  async function buy(fields) {
    const transaction = {
      originalTransactionId: String(1000 + purchases.size),
      environment: "Production",
      bundleId: "app.pennywren",
      productId: PREMIUM_PRODUCT_ID,
      ...fields,
    };
    const purchase = { status: ACTIVE, transaction, renewal: {} };
    purchases.set(transaction.originalTransactionId, purchase);
    return Object.assign(purchase, { receipt: await signWithChain(chain, transaction) });
  }

  const settings = {
    APP_STORE_KEY_FILE: apiKey.file,
    APP_STORE_KEY_ID: "KEY1",
    APP_STORE_ISSUER_ID: "issuer-1",
    APP_STORE_APP_ID: "123456",
    APP_STORE_ROOT_CERT_FILE: saveFile("root.cer", chain.root),
  };
  return { settings, buy };
}
