import { randomUUID } from "node:crypto";

import { addDays } from "../../domain/days.js";
import { offerKeys } from "../../services/keys/codes.js";
import { sealEntry } from "../../services/keys/entries.js";
import { keyringNameOf } from "../../services/keys/keyring.js";
import { fingerprintOf } from "../../services/keys/sealing.js";
import { DEMO_KEY } from "./key.js";

// Days ago, text, mood and prompt.
const WRITING = {
  ava: [
    [
      1,
      "Biscuit caught the ball in the AIR! I have been teaching him for ages 🐶",
      "excited",
      "best",
    ],
    [2, "I did my whole morning without anyone telling me.", "proud", "proud"],
    [4, "Spellings. I got because wrong again but now I know a trick for it.", "worried", "tricky"],
    [9, "A bed that makes itself. And pancakes.", "silly", "invent"],
    [15, "Granny. She let me stir and lick the spoon.", "loved", "thanks"],
  ],
  leo: [
    [1, "a T rex. ROAR 🦖", "silly", "animal"],
    [3, "", "sleepy"],
    [6, "we made a den and I was the gard", "happy", "played"],
  ],
  parents: [
    [1, "Laying clothes out the night before has made mornings much calmer. Keep doing it."],
    [5, "Leo stalls at homework when he's hungry. Moved the snack to the first step."],
    [
      12,
      "Ava wants to save for the zoo instead of spending straight away. First time she's waited for anything!",
    ],
  ],
};

/** Gives a family the demo's key. Resolves to what a device that holds it has in secure storage. */
export async function giveDemoKey(family) {
  const { version: keyVersion, key } = DEMO_KEY;
  await family.run("family.startKey", { keyVersion, keyCheck: fingerprintOf(key) });
  return { [keyringNameOf(family.familyId)]: [DEMO_KEY] };
}

/** A page of `child`'s diary, or a note when there is no child. Resolves to its id. */
export async function addEntry(
  family,
  child,
  { date = family.today(), ...content },
  key = DEMO_KEY,
) {
  const id = randomUUID();
  const author = { authorType: child ? "child" : "parent", childId: child?.id ?? null };
  await family.run("entry.save", { id, ...author, date, ...sealEntry(content, key) });
  return id;
}

export async function addDemoDiary(demo) {
  const secrets = await giveDemoKey(demo);
  for (const [author, entries] of Object.entries(WRITING)) {
    for (const [daysAgo, text, mood, prompt] of entries) {
      await addEntry(demo, demo[author], {
        date: addDays(demo.today(), -daysAgo),
        text,
        mood,
        prompt,
      });
    }
  }
  await offerKeys(demo.owner, [DEMO_KEY], "recovery");
  return { secrets };
}
