import { Router } from "express";
import { z } from "zod/v3";
import { LIMITS } from "../../domain/limits.js";
import { parseInput } from "../../domain/schemas/fields.js";
import { applyMutations } from "../family/mutations.js";

// Each mutation is checked by itself later, so that a bad one does not stop the rest.
const batchSchema = z.object({
  mutations: z.array(z.unknown()).max(LIMITS.batchMutations, `tooMany:${LIMITS.batchMutations}`),
});

const OWN_ROUTES = {
  "run.approve": "/runs/:runId/approve",
  "purchase.create": "/purchases",
  "puzzle.unlock": "/puzzles/:puzzleId/unlock",
};

export function mutationRoutes(context) {
  const { inFamily } = context;
  const router = Router();

  router.post("/mutations", inFamily, async (req, res) => {
    const { mutations } = parseInput(batchSchema, req.body);
    res.json({ results: await applyMutations(context, req.parent, mutations) });
  });

  for (const [type, path] of Object.entries(OWN_ROUTES)) {
    router.post(path, inFamily, async (req, res) => {
      const { id, issuedAt, ...input } = { ...req.body, ...req.params };
      const [result] = await applyMutations(context, req.parent, [{ id, type, issuedAt, input }]);
      res.status(result.status).json(result);
    });
  }

  return router;
}
