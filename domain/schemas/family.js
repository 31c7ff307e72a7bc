import { z } from "zod/v3";

import { base64, counter, text, title, uuid, weekday } from "./fields.js";

const keyCheck = base64(100);

export const familySchema = z.object({
  name: title,
  pinHash: text(200),
  timeZone: text(64).refine(isTimeZone, "invalid"),
  weekStartsOn: weekday,
});

export const newFamilySchema = familySchema.extend({
  weekStartsOn: weekday.default(1),
  keyCheck: keyCheck.nullable().default(null),
});

export const newKeySchema = z.object({ keyVersion: counter, keyCheck });

export const keyEnvelopeSchema = z.object({
  deviceId: uuid,
  keyVersion: counter,
  wrappedKey: base64(200),
});

function isTimeZone(timeZone) {
  try {
    new Intl.DateTimeFormat("en-US", { timeZone });
    return true;
  } catch {
    return false;
  }
}
