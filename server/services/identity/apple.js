import { decodeJwt, importPKCS8, SignJWT } from "jose";
import { appId, isConfigured, readKeySetting, VENDOR_TIMEOUT_MS } from "../serviceSettings.js";
import { VendorError } from "../vendorError.js";
import { createIdTokenVerifier } from "./idToken.js";

const APPLE = "https://appleid.apple.com";
const SETTINGS = ["APPLE_SIGN_IN_KEY_FILE", "APPLE_SIGN_IN_KEY_ID"];

export function createAppleIdentity(env, fetch) {
  if (!isConfigured(env, SETTINGS, ["APPLE_TEAM_ID"])) return null;
  const key = readKeySetting(env, "APPLE_SIGN_IN_KEY_FILE");
  const verifyIdToken = createIdTokenVerifier({
    keysUrl: `${APPLE}/auth/keys`,
    issuer: APPLE,
    audience: appId(env),
    fetch,
  });

  async function clientSecret() {
    return new SignJWT({ iss: env.APPLE_TEAM_ID, sub: appId(env), aud: APPLE })
      .setProtectedHeader({ alg: "ES256", kid: env.APPLE_SIGN_IN_KEY_ID })
      .setIssuedAt()
      .setExpirationTime("5m")
      .sign(await importPKCS8(key, "ES256"));
  }

  /** Resolves to Apple's answer, or to null when the code or token is used up or unknown. */
  async function post(path, fields) {
    const client = { client_id: appId(env), client_secret: await clientSecret() };
    const response = await fetch(APPLE + path, {
      method: "POST",
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(VENDOR_TIMEOUT_MS),
    });
    if (response.ok) return response;

    const { error } = response.status === 400 ? await response.json() : {};
    if (error === "invalid_grant") return null;
    throw new VendorError(`Apple refused ${path}`, error ?? response.status);
  }

  async function verify(credential) {
    const identity = await verifyIdToken(credential);
    const code = credential.authorizationCode;
    if (!identity || !code) return identity;

    // The code lasts five minutes, and deleting the account needs the token that it buys.
    const response = await post("/auth/token", { grant_type: "authorization_code", code });
    const tokens = await response?.json();
    if (!tokens || decodeJwt(tokens.id_token).sub !== identity.subject) return null;
    return { ...identity, revocationToken: tokens.refresh_token };
  }

  async function revoke(token) {
    await post("/auth/revoke", { token, token_type_hint: "refresh_token" });
  }

  return { verify, revoke };
}
