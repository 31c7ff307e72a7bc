import { addDays, dayOf, earlier } from "../days.js";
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
  for (const { id: childId } of await tx.list("children")) {
    if (today > context.today) await excuseDayCutShort(tx, childId, addDays(today, -1), context);
    await refreshStreak(tx, childId, earlier(today, context.today), { ...context, today });
  }
}

// Moving east ends the day early, and what was still to come on it is no miss.
function excuseDayCutShort(tx, childId, to, { id: mutationId, today: from }) {
  const id = mutationId.slice(0, 24) + childId.slice(24);
  return tx.put("daysOff", { id, childId, from, to, routineId: null });
}

async function startKey(tx, { keyVersion, keyCheck }, { family }) {
  if (keyVersion !== family.keyVersion + 1) throw new Refusal("key_changed");
  await tx.put("families", { ...family, keyVersion, keyCheck });
}

async function saveKeyEnvelope(tx, envelope, { parentUid }) {
  const id = `${envelope.deviceId}:${envelope.keyVersion}`;
  await tx.put("keyEnvelopes", { id, parentUid, ...envelope });
}
