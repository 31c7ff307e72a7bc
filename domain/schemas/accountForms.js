import { z } from "zod/v3";

import { credentialsSchema, email, password, typedCode } from "./account.js";
import { familySchema } from "./family.js";
import { string } from "./fields.js";

// An existing password is simply right or wrong, whatever its length.
const knownPassword = string().min(1, "required");

export const signInSchema = z.object({ email, password: knownPassword });
export const resetRequestSchema = z.object({ email });
export const resetSchema = credentialsSchema.extend({ code: typedCode });
export const passwordProofSchema = z.object({ password: knownPassword });
export const firstPasswordSchema = z.object({ password });
export const passwordChangeSchema = z.object({ currentPassword: knownPassword, password });
export const joinSchema = z.object({ code: typedCode });
export const familyNameSchema = familySchema.pick({ name: true });
