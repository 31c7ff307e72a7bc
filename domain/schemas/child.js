import { z } from "zod/v3";

import { CHILD_COLORS, LIMITS, SECRET_PICTURES } from "../limits.js";
import { day, emoji, text, uuid, wholeNumber } from "./fields.js";

export const childSchema = z.object({
  name: text(LIMITS.childName),
  avatar: emoji,
  color: z.enum(CHILD_COLORS),
  oneStepMode: z.boolean(),
  readAloud: z.boolean(),
  pictureSecret: z.array(emoji).length(SECRET_PICTURES, "invalid").nullable(),
});

export const childChoicesSchema = z.object({
  childId: uuid,
  oneStepMode: z.boolean().optional(),
  savingForRewardId: uuid.nullish(),
});

export const dayOffSchema = z.object({
  childId: uuid,
  from: day,
  to: day,
  routineId: uuid.nullable(),
});

export const adjustmentSchema = z.object({
  childId: uuid,
  amount: wholeNumber(-LIMITS.price, LIMITS.price).refine((amount) => amount !== 0, "notZero"),
  reason: text(LIMITS.note),
});
