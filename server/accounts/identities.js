import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import { z } from "zod/v3";
import { text } from "../../domain/schemas/fields.js";
import { ApiError, throwUnavailable } from "../apiError.js";

export const PROVIDERS = ["apple", "google"];

export const identityTokenSchema = z.object({
  idToken: text(8192),
  nonce: text(256).nullish(),
  authorizationCode: text(2048).nullish(),
});

/** Who a provider's token names. Null when the token is no good, or has been used before. */
export async function proveIdentity({ identity, store, secrets }, provider, credential) {
  if (!identity?.providers.includes(provider)) throw new ApiError("not_configured");
  const person = await identity.verify(provider, credential).catch(throwUnavailable);
  if (!person) return null;

  const isFirstUse = await store.codes.add({
    kind: "identity",
    key: secrets.digest(`${provider}:${person.tokenId}`),
    // Remembered past the token's own end, for a server whose clock is behind.
    expiresAt: addHours(person.expiresAt, 1),
  });
  return isFirstUse ? person : null;
}

/** Found by the provider's subject alone: a matching e-mail address joins no two accounts. */
export async function accountFor({ accounts }, provider, { subject, email, revocationToken }) {
  await accounts.create({
    uid: randomUUID(),
    email: email?.toLowerCase() ?? null,
    provider,
    subject,
  });
  const account = await accounts.findByIdentity(provider, subject);
  if (revocationToken) await accounts.setRevocationToken(account.uid, revocationToken);
  return account;
}
