import { expect, test } from "@jest/globals";
import fc from "fast-check";

import { LIMITS } from "../../domain/limits.js";
import { entrySchema, keyCode } from "../../domain/schemas/diary.js";
import { sealedEntrySchema } from "../../domain/schemas/entry.js";
import { openEntry, sealEntry } from "../../services/keys/entries.js";
import { newKey, seal } from "../../services/keys/sealing.js";

const key = { version: 1, key: newKey() };

test("any text comes out of a seal as it went in, and never seals the same way twice", () => {
  const property = fc.property(fc.string({ unit: "binary" }), (text) => {
    const content = { text, mood: "happy", prompt: null };
    const sealed = sealEntry(content, key);
    expect(openEntry(sealed, [key])).toEqual({ state: "open", content });
    expect(sealEntry(content, key).ciphertext).not.toBe(sealed.ciphertext);
  });
  fc.assert(property, { seed: 1 });
});

test.each(["🦊", "\u0001"])("the longest entry of %j fits what the server accepts", (character) => {
  const entry = { date: "2027-01-04", text: character.repeat(LIMITS.entryText) };
  const { ciphertext } = sealEntry(entrySchema.parse(entry), key);
  expect(sealedEntrySchema.shape.ciphertext.safeParse(ciphertext).success).toBe(true);
  expect(entrySchema.safeParse({ ...entry, text: `${entry.text}!` }).success).toBe(false);
});

test("an entry is locked without its key, and damaged when that key does not open it", () => {
  const sealed = sealEntry({ text: "Hello" }, key);
  expect(openEntry(sealed, [{ ...key, version: 2 }])).toEqual({ state: "locked" });
  for (const damage of [
    { nonce: "AAAA" },
    { ciphertext: "A" },
    { ciphertext: sealed.ciphertext.slice(4) },
    seal({ text: "Hello" }, newKey()),
    seal({ text: { not: "text" } }, key.key),
  ]) {
    expect(openEntry({ ...sealed, ...damage }, [key])).toEqual({ state: "damaged" });
  }
});

test("a code is read as people type it", () => {
  expect(keyCode.parse(" oil0-abcd efgh\njkmn–pqrs tvwx yz12 3456 ")).toBe(
    "0110ABCDEFGHJKMNPQRSTVWXYZ123456",
  );
  expect(keyCode.safeParse("ABCD EFGH").error.issues[0].message).toBe("tooShort:32");
});
