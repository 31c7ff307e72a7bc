import { z } from "zod/v3";

import { LIMITS } from "../limits.js";
import { coinValue, counter, day, setOf, stepId, string, text, uuid } from "./fields.js";

const runId = string()
  .transform((id) => id.split(":"))
  .pipe(z.tuple([uuid, uuid, day]))
  .transform((parts) => parts.join(":"));

export const runKeySchema = z.object({ routineId: uuid, childId: uuid, date: day });

export const tickSchema = runKeySchema.extend({ stepId, routineRevision: uuid.nullish() });

export const untickSchema = runKeySchema.extend({
  tickIds: setOf(stepId.toLowerCase(), { min: 0, max: LIMITS.ticksInRun }),
});

export const submitSchema = runKeySchema.extend({
  routineRevision: uuid.nullish(),
  coinValue: coinValue.nullish(),
  round: counter.optional(),
});

export const runIdSchema = z.object({ runId });

export const rejectSchema = runIdSchema.extend({
  round: counter,
  note: text(LIMITS.note, { min: 0 }).nullish(),
  stepIds: setOf(stepId, { min: 0, max: LIMITS.steps }).nullish(),
});
