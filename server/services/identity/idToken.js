import { createHash } from "node:crypto";
import { createRemoteJWKSet, customFetch, errors, jwtVerify } from "jose";
import { VENDOR_TIMEOUT_MS } from "../serviceSettings.js";

// Any other error is about fetching the provider's keys, which is no fault of the token.
const TOKEN_FAULTS = [
  errors.JOSEAlgNotAllowed,
  errors.JOSENotSupported,
  errors.JWKSMultipleMatchingKeys,
  errors.JWKSNoMatchingKey,
  errors.JWSInvalid,
  errors.JWSSignatureVerificationFailed,
  errors.JWTClaimValidationFailed,
  errors.JWTExpired,
  errors.JWTInvalid,
];

export function createIdTokenVerifier({ keysUrl, issuer, audience, fetch }) {
  const keys = createRemoteJWKSet(new URL(keysUrl), {
    [customFetch]: fetch,
    timeoutDuration: VENDOR_TIMEOUT_MS,
  });
  const rules = { issuer, audience, algorithms: ["RS256"], requiredClaims: ["sub", "iat", "exp"] };

  async function readClaims(idToken) {
    try {
      return (await jwtVerify(idToken, keys, rules)).payload;
    } catch (error) {
      if (TOKEN_FAULTS.some((fault) => error instanceof fault)) return null;
      throw error;
    }
  }

  return async function verifyIdToken({ idToken, nonce }) {
    const claims = await readClaims(idToken);
    // The token holds only the nonce's hash, so whoever copies a token cannot use it.
    if (!claims || claims.nonce !== (nonce ? sha256(nonce) : undefined)) return null;

    return {
      subject: claims.sub,
      // Apple sends this flag as a boolean or as a string.
      email: (String(claims.email_verified) === "true" && claims.email) || null,
      expiresAt: new Date(claims.exp * 1000).toISOString(),
      // One signature has several base64 spellings, so only the signed part names a token.
      tokenId: sha256(idToken.slice(0, idToken.lastIndexOf("."))),
      revocationToken: null,
    };
  };
}

function sha256(text) {
  return createHash("sha256").update(text).digest("hex");
}
