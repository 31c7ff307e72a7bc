import cors from "cors";
import express, { Router } from "express";
import { z } from "zod/v3";
import { instant, parseInput } from "../../domain/schemas/fields.js";
import { answerFailure } from "../../server/http/failures.js";
import { createGuards } from "../../server/http/guards.js";

const clockSchema = z.object({ now: instant.nullable() });
const premiumSchema = z.object({ until: instant.nullable() });

export function devRoutes(parts) {
  const { store, clock, log } = parts;
  const router = Router().use(cors(), express.json());

  router.post("/clock", (req, res) => {
    clock.set(parseInput(clockSchema, req.body).now);
    res.json({ now: clock.now() });
  });

  router.post("/premium", createGuards(parts).inFamily, async (req, res) => {
    const { until: premiumUntil } = parseInput(premiumSchema, req.body);
    const { familyId } = req.parent;
    await store.withFamily(familyId, async (tx) => {
      await tx.put("families", { ...(await tx.get("families", familyId)), premiumUntil });
    });
    res.json({ premiumUntil });
  });

  return router.use(answerFailure(log));
}
