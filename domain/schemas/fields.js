import { z } from "zod/v3";

import { LIMITS } from "../limits.js";
import { Refusal } from "../refusal.js";
import { describeProblem } from "./problems.js";

// PostgreSQL can store neither NUL nor half of an emoji.
const UNSTORABLE = /[\0\uD800-\uDFFF]/u;

export function string(message = "invalid") {
  return z.string({ required_error: "required", invalid_type_error: message });
}

/** Lengths count code points, so an emoji is not two characters. */
export function sized(schema, { min, max }) {
  return schema
    .refine((value) => !UNSTORABLE.test(value), "badText")
    .refine((value) => [...value].length >= min, min > 1 ? `tooShort:${min}` : "required")
    .refine((value) => [...value].length <= max, `tooLong:${max}`);
}

export function text(max, { min = 1 } = {}) {
  return sized(string().trim(), { min, max });
}

export function wholeNumber(min, max) {
  return z
    .number({ required_error: "required", invalid_type_error: "wholeNumber" })
    .int("wholeNumber")
    .min(min, `atLeast:${min}`)
    .max(max, `atMost:${max}`);
}

export function setOf(item, { min = 1, max }) {
  return z
    .array(item)
    .min(min, "pickOne")
    .max(max, `tooMany:${max}`)
    .transform((items) => [...new Set(items)]);
}

export function base64(max) {
  return string()
    .max(max, `tooLong:${max}`)
    .regex(/^[A-Za-z0-9+/]+={0,2}$/, "invalid");
}

export const uuid = string().uuid("invalid").toLowerCase();
export const stepId = string().regex(/^[\w-]{1,64}$/, "invalid");
export const title = text(LIMITS.title);
export const emoji = text(32);
export const price = wholeNumber(1, LIMITS.price);
export const coinValue = wholeNumber(1, LIMITS.coinValue);
export const weekday = wholeNumber(0, 6);
export const counter = wholeNumber(0, 1_000_000);
export const time = string("badTime").regex(/^([01]\d|2[0-3]):[0-5]\d$/, "badTime");
export const day = string("badDate").date("badDate").startsWith("20", "badDate");
export const instant = string()
  .datetime({ offset: true, message: "invalid" })
  .pipe(z.coerce.date())
  .transform((date) => date.toISOString());

export const idOnly = z.object({ id: uuid });

export function parseInput(schema, value) {
  const result = schema.safeParse(value);
  if (result.success) return result.data;
  const [{ path, message }] = result.error.issues;
  throw invalidInput(path.join(".") || "input", message);
}

export function invalidInput(field, problem) {
  return new Refusal("invalid_input", { field, message: describeProblem(field, problem) });
}
