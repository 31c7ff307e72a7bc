import { addMinutes } from "date-fns/addMinutes";
import { Router } from "express";
import { z } from "zod/v3";
import { base64, counter, parseInput } from "../../domain/schemas/fields.js";
import { ApiError } from "../apiError.js";

const DEVICE_CODE_MINUTES = 10;

const claimSchema = z.object({ lookup: base64(128) });
const transferSchema = claimSchema.extend({
  sealedKey: base64(16_384),
  keyVersion: counter.optional(),
  kind: z.enum(["device", "recovery"]),
});

/** Relays the family key, sealed under a code that the server never sees. `lookup` is its hash. */
export function keyTransferRoutes({ store: { codes }, clock, inFamily }) {
  const router = Router();

  async function claim(familyId, lookup) {
    const recovery = await codes.find("recovery", familyId);
    if (recovery?.content.lookup === lookup) return recovery;
    return codes.take("device", `${familyId}:${lookup}`, clock.now());
  }

  router.post("/family/key-transfers", inFamily, async (req, res) => {
    const { kind, lookup, sealedKey, keyVersion } = parseInput(transferSchema, req.body);
    const { familyId } = req.parent;
    const createdAt = clock.now();
    const { key, expiresAt } =
      kind === "recovery"
        ? { key: familyId, expiresAt: null }
        : { key: `${familyId}:${lookup}`, expiresAt: addMinutes(createdAt, DEVICE_CODE_MINUTES) };
    await codes.replace({
      kind,
      key,
      familyId,
      content: { lookup, sealedKey, keyVersion, createdAt },
      expiresAt,
    });
    res.json({ expiresAt });
  });

  router.post("/family/key-transfers/claim", inFamily, async (req, res) => {
    const { lookup } = parseInput(claimSchema, req.body);
    const transfer = await claim(req.parent.familyId, lookup);
    if (!transfer) throw new ApiError("bad_key_code");
    res.json({ sealedKey: transfer.content.sealedKey });
  });

  router.get("/family/key-transfers/recovery", inFamily, async (req, res) => {
    const recovery = await codes.find("recovery", req.parent.familyId);
    const { createdAt = null, keyVersion = null } = recovery?.content ?? {};
    res.json({ createdAt, keyVersion });
  });

  return router;
}
