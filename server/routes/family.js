import { randomUUID } from "node:crypto";
import { addHours } from "date-fns/addHours";
import { Router } from "express";
import { z } from "zod/v3";
import { typedCode } from "../../domain/schemas/account.js";
import { joinSchema } from "../../domain/schemas/accountForms.js";
import { newFamilySchema } from "../../domain/schemas/family.js";
import { parseInput, uuid } from "../../domain/schemas/fields.js";
import { guess } from "../accounts/attempts.js";
import { newReadableCode } from "../accounts/secrets.js";
import { ApiError } from "../apiError.js";
import { removeParent } from "../family/parents.js";

const INVITE_HOURS = 72;

const parentSchema = z.object({ uid: uuid });

export function familyRoutes(context) {
  const { store, secrets, clock, signedIn, inFamily } = context;
  const router = Router();

  // The refusal names the family, so a device whose first answer was lost can carry on.
  function withoutFamily({ parent: { familyId } }, res, next) {
    if (familyId) throw new ApiError("already_in_family", { familyId });
    next();
  }

  router.post("/family", signedIn, withoutFamily, async (req, res) => {
    const family = {
      ...parseInput(newFamilySchema, req.body),
      id: randomUUID(),
      ownerUid: req.parent.uid,
      premiumUntil: null,
      keyVersion: 1,
      createdAt: clock.now().toISOString(),
    };
    if (!(await store.families.create(family))) throw new ApiError("already_in_family");
    res.json({ familyId: family.id });
  });

  router.post("/family/invites", inFamily, async (req, res) => {
    const code = newReadableCode();
    const key = secrets.digest(typedCode.parse(code));
    const expiresAt = addHours(clock.now(), INVITE_HOURS);
    const isNew = await store.codes.add({
      kind: "invite",
      key,
      familyId: req.parent.familyId,
      expiresAt,
    });
    if (!isNew) throw new Error("Another family holds this invite code.");
    res.json({ code, expiresAt });
  });

  router.post("/family/join", signedIn, withoutFamily, async (req, res) => {
    const { uid } = req.parent;
    const key = secrets.digest(parseInput(joinSchema, req.body).code);
    const invite = await guess(context, "invite", uid, () =>
      store.codes.take("invite", key, clock.now()),
    );
    if (!invite) throw new ApiError("bad_invite");

    const hasJoined = await store.withFamily(invite.familyId, (tx) => tx.addParent(uid));
    if (!hasJoined) throw new ApiError("already_in_family");
    res.json({ familyId: invite.familyId });
  });

  router.delete("/family/parents/:uid", inFamily, async (req, res) => {
    const { uid } = parseInput(parentSchema, req.params);
    const { familyId } = req.parent;
    const ownerUid = await store.families.findOwnerUid(familyId);
    if (req.parent.uid !== ownerUid) throw new ApiError("owner_only");
    if (uid === ownerUid) throw new ApiError("owner_stays");
    await removeParent(store, familyId, uid);
    res.status(204).end();
  });

  return router;
}
