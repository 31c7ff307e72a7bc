import { readFake } from "./readFake.js";

const PROVIDERS = ["apple", "google"];
const TOKEN_LIFE_MS = 10 * 60_000;

/** An unsigned token that only `createFakeIdentity` accepts. Each call makes a different one. */
export function fakeIdToken({
  provider,
  subject,
  email = null,
  nonce,
  expiresAt = new Date(Date.now() + TOKEN_LIFE_MS).toISOString(),
}) {
  const tokenId = Math.random().toString(36).slice(2);
  return JSON.stringify({ provider, subject, email, nonce, expiresAt, tokenId });
}

export function createFakeIdentity() {
  const revoked = [];

  async function verify(provider, { idToken, nonce, authorizationCode }) {
    const token = readFake(idToken);
    if (token?.provider !== provider || !token.subject) return null;
    if (token.nonce && token.nonce !== nonce) return null;
    if (!(Date.parse(token.expiresAt) > Date.now())) return null;

    const { subject, email, expiresAt, tokenId } = token;
    const revocationToken = authorizationCode ? `revocation-of-${authorizationCode}` : null;
    return { subject, email, expiresAt, tokenId, revocationToken };
  }

  async function revoke(provider, revocationToken) {
    revoked.push({ provider, revocationToken });
  }

  return { providers: PROVIDERS, verify, revoke, revoked };
}
