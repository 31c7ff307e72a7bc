import { JWT } from "google-auth-library";
import { readFileSetting, VENDOR_TIMEOUT_MS } from "./serviceSettings.js";

/** An HTTP client that signs in as the service account whose key file a setting names. */
export function openGoogleAccount(env, setting, { scope, fetch }) {
  const account = new JWT({
    scopes: [`https://www.googleapis.com/auth/${scope}`],
    transporterOptions: { fetchImplementation: fetch, timeout: VENDOR_TIMEOUT_MS },
  });
  readFileSetting(env, setting, (file) => account.fromJSON(JSON.parse(file)));
  return account;
}
