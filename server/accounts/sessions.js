import { randomUUID } from "node:crypto";
import { ApiError } from "../apiError.js";

async function describeSession(secrets, { uid, email, familyId = null }, sid, generation) {
  const claims = { sub: uid, sid, generation };
  return {
    accessToken: await secrets.signToken("access", claims),
    refreshToken: await secrets.signToken("refresh", claims),
    user: { uid, email, familyId },
  };
}

export async function startSession({ store, secrets }, account) {
  const id = randomUUID();
  await store.sessions.create(id, account.uid);
  return describeSession(secrets, account, id, 1);
}

// Using a token retires only the ones before it, so after a lost answer it can be used again.
export async function refreshSession({ store, secrets }, refreshToken) {
  const claims = await secrets.readToken("refresh", refreshToken);
  if (!claims) throw new ApiError("session_ended");
  const { sub: uid, sid, generation } = claims;

  const account = await store.accounts.find(uid);
  if (!account) throw new ApiError("account_gone");
  if (!(await store.sessions.advance(sid, generation))) throw new ApiError("session_ended");
  return describeSession(secrets, account, sid, generation + 1);
}
