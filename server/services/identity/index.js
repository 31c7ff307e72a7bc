import { configuredVendors } from "../serviceSettings.js";
import { createAppleIdentity } from "./apple.js";
import { createGoogleIdentity } from "./google.js";

/**
 * Proves who signed in with Apple or Google. `verify` resolves to
 * `{ subject, email, expiresAt, tokenId, revocationToken }`, or to null when the token is no good,
 * and throws when the provider cannot be reached.
 */
export function createIdentity(env, { fetch = globalThis.fetch } = {}) {
  const providers = configuredVendors({
    apple: createAppleIdentity(env, fetch),
    google: createGoogleIdentity(env, fetch),
  });
  if (!providers) return null;

  async function verify(provider, credential) {
    return providers.get(provider)?.verify(credential) ?? null;
  }

  async function revoke(provider, revocationToken) {
    await providers.get(provider)?.revoke?.(revocationToken);
  }

  return { providers: [...providers.keys()], verify, revoke };
}
