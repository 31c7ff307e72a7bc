import { z } from "zod/v3";

import { LIMITS } from "../limits.js";
import { typedCode } from "./account.js";
import { day, text } from "./fields.js";

// The server sees none of this, so only devices can check it.

export const KEY_CODE_BYTES = 20;
const KEY_CODE_LENGTH = (KEY_CODE_BYTES * 8) / 5;

const choice = z.string().nullable().default(null);

/** A mood alone is an entry, for a child who can't write yet. */
export const entrySchema = z
  .object({ date: day, text: text(LIMITS.entryText, { min: 0 }), mood: choice, prompt: choice })
  .refine((entry) => entry.text !== "" || entry.mood, { path: ["text"], message: "required" });

/** What must come out of a seal. A draft also holds its date. */
export const openedEntrySchema = z.object({
  text: z.string(),
  mood: choice,
  prompt: choice,
  date: z.string().nullish(),
});

/** Crockford's base 32, in which O stands for 0, and I and L for 1. */
export const keyCode = typedCode
  .transform((code) => code.replace(/O/g, "0").replace(/[IL]/g, "1"))
  .refine((code) => code.length >= KEY_CODE_LENGTH, `tooShort:${KEY_CODE_LENGTH}`)
  .refine((code) => code.length <= KEY_CODE_LENGTH, `tooLong:${KEY_CODE_LENGTH}`)
  .refine((code) => /^[0-9A-Z]*$/.test(code), "invalid");

export const keyCodeSchema = z.object({ code: keyCode });
