import { X509Certificate } from "node:crypto";
import {
  AppStoreServerAPIClient,
  Environment,
  SignedDataVerifier,
} from "@apple/app-store-server-library";
import { appId, readFileSetting, readKeySetting, VENDOR_TIMEOUT_MS } from "../serviceSettings.js";

// App Review buys in the sandbox against the live server. The library's other two environments
// check no signature, so they must never be here.
const ORIGINS = {
  [Environment.PRODUCTION]: "https://api.storekit.apple.com",
  [Environment.SANDBOX]: "https://api.storekit-sandbox.apple.com",
};

// A receipt only names a purchase, whose state is then asked of Apple itself. Online certificate
// checks would add little to that, and would refuse a good receipt once its certificate is old.
const ONLINE_CHECKS = false;

/** Apple's API client and signature verifier, for each environment in which people can buy. */
export function openAppStoreClients(env, fetch) {
  const key = readKeySetting(env, "APP_STORE_KEY_FILE");
  const root = readFileSetting(env, "APP_STORE_ROOT_CERT_FILE", (der) => new X509Certificate(der));
  const { APP_STORE_KEY_ID: keyId, APP_STORE_ISSUER_ID: issuerId } = env;
  const bundleId = appId(env);
  const appleId = Number(env.APP_STORE_APP_ID);

  return Object.entries(ORIGINS).map(([environment, origin]) => {
    // The library's own request would wait for ever.
    class TimedClient extends AppStoreServerAPIClient {
      makeFetchRequest(path, query, method, body, headers) {
        const signal = AbortSignal.timeout(VENDOR_TIMEOUT_MS);
        return fetch(`${origin}${path}?${query}`, { method, body, headers, signal });
      }
    }
    return {
      environment,
      api: new TimedClient(key, keyId, issuerId, bundleId, environment),
      verifier: new SignedDataVerifier([root.raw], ONLINE_CHECKS, environment, bundleId, appleId),
    };
  });
}
