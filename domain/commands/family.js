import { dayOf } from "../days.js";
import { Refusal } from "../refusal.js";
import { familySchema, keyEnvelopeSchema, newKeySchema } from "../schemas/family.js";
import { refreshStreak } from "./helpers/streaks.js";

export const familyCommands = {
  "family.update": { schema: familySchema.partial(), apply: updateFamily },
  "family.startKey": { schema: newKeySchema, apply: startKey },
  "keyEnvelope.save": { schema: keyEnvelopeSchema, apply: saveKeyEnvelope },
};

async function updateFamily(tx, changes, context) {
  const family = { ...context.family, ...changes };
  await tx.put("families", family);

  const today = dayOf(context.now, family.timeZone);
  if (today === context.today) return;
  for (const child of await tx.list("children")) {
    await refreshStreak(tx, child.id, today, { ...context, today });
  }
}

async function startKey(tx, { keyVersion, keyCheck }, { family }) {
  if (keyVersion !== family.keyVersion + 1) throw new Refusal("key_changed");
  await tx.put("families", { ...family, keyVersion, keyCheck });
}

async function saveKeyEnvelope(tx, envelope, { parentUid }) {
  const id = `${envelope.deviceId}:${envelope.keyVersion}`;
  await tx.put("keyEnvelopes", { id, parentUid, ...envelope });
}
