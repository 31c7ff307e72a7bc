import { z } from "zod/v3";

import { LIMITS } from "../limits.js";
import { PREMIUM_LIMITS } from "../plan.js";
import * as field from "./fields.js";

export const stepSchema = z.object({
  id: field.stepId,
  label: field.title,
  icon: field.emoji,
  order: field.counter.optional(),
  seconds: field.wholeNumber(1, LIMITS.stepSeconds).nullish(),
});

export const routineSchema = z.object({
  title: field.title,
  icon: field.emoji,
  childIds: field.setOf(field.uuid, { max: PREMIUM_LIMITS.children }),
  coinValue: field.coinValue,
  days: field.setOf(field.weekday, { max: 14 }).transform((days) => days.sort()),
  startTime: field.time,
  reminderTime: field.time.nullable(),
  steps: z
    .array(stepSchema)
    .min(1, "noSteps")
    .max(LIMITS.steps, `tooMany:${LIMITS.steps}`)
    .refine((steps) => new Set(steps.map((step) => step.id)).size === steps.length, "invalid")
    .transform(inOrder),
  active: z.boolean(),
});

// Steps are stored sorted, so no reader has to look at `order`.
function inOrder(steps) {
  return steps
    .map((step, index) => ({ ...step, order: step.order ?? index }))
    .sort((a, b) => a.order - b.order);
}
