import { z } from "zod/v3";

import { LIMITS, PIECE_COUNTS } from "../limits.js";
import { counter, emoji, price, text, title, uuid } from "./fields.js";

export const rewardSchema = z.object({ title, price, emoji, active: z.boolean() });

export const buySchema = z.object({
  childId: uuid,
  rewardId: uuid,
  price,
  title: title.optional(),
  emoji: emoji.optional(),
});

export const purchaseIdSchema = z.object({ purchaseId: uuid });

export const puzzleSchema = z.object({
  title: text(LIMITS.title, { min: 0 }),
  pieces: counter.refine((pieces) => PIECE_COUNTS.includes(pieces), "invalid"),
  price,
});

export const unlockSchema = z.object({ puzzleId: uuid, childId: uuid, price });

export const placeSchema = z.object({
  puzzleId: uuid,
  childId: uuid,
  piece: counter,
  round: counter.optional(),
});
