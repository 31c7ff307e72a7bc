import { createHmac, hkdfSync, randomInt, subtle } from "node:crypto";
import { jwtVerify, SignJWT } from "jose";

export const SESSION_DAYS = 365;

const TOKEN_LIVES = { access: "1 hour", refresh: `${SESSION_DAYS} days` };

// No vowels, so no words, and nothing that looks like another character.
const CODE_ALPHABET = "CDFGHJKMNPQRTVWXY34679";

/** Signs tokens and digests codes, each with its own key drawn from the server's one secret. */
export async function createSecrets(secret) {
  const keyFor = (purpose) => Buffer.from(hkdfSync("sha256", secret, "", purpose, 32));
  const digestKey = keyFor("digests");
  const tokenKey = await subtle.importKey(
    "raw",
    keyFor("tokens"),
    { name: "HMAC", hash: "SHA-256" },
    false,
    ["sign", "verify"],
  );

  return {
    signToken: (kind, claims) =>
      new SignJWT(claims)
        .setProtectedHeader({ alg: "HS256" })
        .setAudience(kind)
        .setExpirationTime(TOKEN_LIVES[kind])
        .sign(tokenKey),

    /** The claims of a token of that kind that is ours and has not expired, or else null. */
    readToken: (kind, token) =>
      jwtVerify(token, tokenKey, { audience: kind, algorithms: ["HS256"] }).then(
        ({ payload }) => payload,
        () => null,
      ),

    /** What the database holds in place of a code or an address, so that a copy reveals neither. */
    digest: (text) => createHmac("sha256", digestKey).update(text).digest("base64url"),
  };
}

/** Eight characters that are easy to read out, in two groups. */
export function newReadableCode() {
  const group = () =>
    Array.from({ length: 4 }, () => CODE_ALPHABET[randomInt(CODE_ALPHABET.length)]).join("");
  return `${group()}-${group()}`;
}
