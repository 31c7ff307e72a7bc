import { removeParent } from "../family/parents.js";

/** An owner takes the whole family along. A co-parent only leaves it. */
export async function deleteAccount({ store, media, identity, background }, account) {
  const { uid, familyId, provider, revocationToken } = account;
  const isOwner = familyId && (await store.families.findOwnerUid(familyId)) === uid;

  if (familyId && !isOwner) await removeParent(store, familyId, uid);
  await store.accounts.remove(uid);
  if (isOwner) await media.removeFamily(familyId);

  if (identity && revocationToken) {
    background.run("revoking a sign-in", () => identity.revoke(provider, revocationToken));
  }
}
