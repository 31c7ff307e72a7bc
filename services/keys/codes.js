import { base32crockford } from "@scure/base";
import nacl from "tweetnacl";

import { KEY_CODE_BYTES } from "../../domain/schemas/diary.js";
import { derive, unwrap, wrap } from "./sealing.js";

const PATH = "/family/key-transfers";

/**
 * Leaves `keys` on the server, sealed under a new code that it never sees. `kind` is "device" (once,
 * for ten minutes) or "recovery". Resolves to { code, expiresAt }.
 */
export async function offerKeys(api, keys, kind) {
  const code = base32crockford.encode(nacl.randomBytes(KEY_CODE_BYTES));
  const { expiresAt } = await api.post(PATH, {
    kind,
    lookup: derive("lookup", code),
    sealedKey: wrap(keys, derive("transfer", code)),
    keyVersion: Math.max(...keys.map(({ version }) => version)),
  });
  return { code, expiresAt };
}

export async function claimKeys(api, code) {
  const { sealedKey } = await api.post(`${PATH}/claim`, { lookup: derive("lookup", code) });
  const keys = unwrap(sealedKey, derive("transfer", code));
  if (!keys) throw new Error("The keys that the server relayed do not open with their code.");
  return keys;
}

/** { createdAt, keyVersion } of the family's recovery code; both null when there is none. */
export function fetchRecovery(api) {
  return api.get(`${PATH}/recovery`);
}
