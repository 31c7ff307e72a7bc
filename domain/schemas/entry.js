import { z } from "zod/v3";

import { LIMITS } from "../limits.js";
import { base64, counter, day, uuid } from "./fields.js";

export const sealedEntrySchema = z.object({
  authorType: z.enum(["child", "parent"]),
  childId: uuid.nullable(),
  date: day,
  keyVersion: counter,
  ciphertext: base64(LIMITS.ciphertext),
  nonce: base64(64),
});
