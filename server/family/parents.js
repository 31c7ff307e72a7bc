import { Refusal } from "../../domain/refusal.js";

export async function removeParent(store, familyId, uid) {
  await store.withFamily(familyId, async (tx) => {
    if (!(await tx.removeParent(uid))) throw new Refusal("not_found");
    for (const envelope of await tx.list("keyEnvelopes")) {
      if (envelope.parentUid === uid) await tx.remove("keyEnvelopes", envelope.id);
    }
  });
  // They may have kept an invite code, which would let them straight back in.
  await store.codes.removeAll("invite", familyId);
}
