import { z } from "zod/v3";

import { sized, string } from "./fields.js";

export const email = sized(
  string()
    .trim()
    .toLowerCase()
    .min(1, "required")
    .regex(/^[^\s@,;<>"]{1,64}@[^\s@,;<>".]+(\.[^\s@,;<>".]+)+$/, "badEmail"),
  { min: 1, max: 254 },
);

export const password = sized(string(), { min: 8, max: 128 });

export const credentialsSchema = z.object({ email, password });

/** A code as a person reads it out or types it: any case, with spaces or dashes anywhere. */
export const typedCode = sized(
  string().transform((code) => code.toUpperCase().replace(/[\s\-\u2010-\u2015]/g, "")),
  { min: 1, max: 100 },
);
