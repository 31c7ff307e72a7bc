import { PREMIUM_LIMITS } from "../plan.js";
import { adjustmentSchema, dayOffSchema } from "./child.js";
import { price, setOf, uuid } from "./fields.js";
import { rejectSchema } from "./run.js";

// Forms that gather a command's input in another shape. The limits stay the command's own.

export const breakFormSchema = dayOffSchema
  .omit({ childId: true })
  .extend({ childIds: setOf(uuid, { max: PREMIUM_LIMITS.children }) })
  .refine(({ from, to }) => from <= to, { path: ["to"], message: "endBeforeStart" });

/** The amount has no sign: the parent has already chosen to give or to take. */
export const coinsFormSchema = adjustmentSchema.pick({ reason: true }).extend({ amount: price });

export const rejectFormSchema = rejectSchema.pick({ note: true, stepIds: true });
