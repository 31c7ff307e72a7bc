import { expect, test } from "@jest/globals";

import { avasFamily, MON, TUE } from "../../test/avasFamily.js";

test.each([
  [{ title: "   " }, "title is required."],
  [{ title: "🛏".repeat(61) }, "title is longer than 60 characters."],
  [{ title: "a\0b" }, "title holds a character that cannot be stored."],
  [{ title: "🛏".slice(0, 1) }, "title holds a character that cannot be stored."],
  [{ coinValue: 51 }, "coinValue must be at most 50."],
  [{ coinValue: "5" }, "coinValue must be a whole number."],
  [{ days: [] }, "days needs at least one item."],
  [{ steps: [] }, "steps needs at least one step."],
  [{ startTime: "24:00" }, "startTime is not a time written HH:mm."],
  [{ id: "morning" }, "id is not valid."],
])("%j is refused, naming the cause", async (edit, message) => {
  const { family, morning } = await avasFamily();
  const save = family.run("routine.save", { id: morning.id, ...edit });
  await expect(save).rejects.toMatchObject({ status: 400, message });
});

test("text is trimmed and counted in code points, and ids ignore case", async () => {
  const { family, morning } = await avasFamily();
  const title = "🛏".repeat(60);
  await family.run("routine.save", { id: morning.id.toUpperCase(), title: `  ${title} ` });
  expect((await family.get("routines", morning.id)).title).toBe(title);
});

test("no client can send a balance", async () => {
  const { family, ava } = await avasFamily();
  await family.run("child.save", { id: ava.id, coinBalance: 999 });
  expect(family.balance(ava)).toBe(0);
});

test("days must exist, and a day off cannot end before it starts", async () => {
  const { family, ava } = await avasFamily();
  await expect(family.addDayOff(ava, "2027-02-29")).rejects.toMatchObject({ status: 400 });
  await expect(family.addDayOff(ava, TUE, { to: MON })).rejects.toThrow("before the first day");
});

test("an edit never brings a deleted record back", async () => {
  const { family, ava, morning } = await avasFamily();
  await family.run("routine.delete", morning);
  await expect(family.run("routine.save", morning)).rejects.toMatchObject({ status: 404 });
  await family.run("child.delete", ava);
  const rename = family.run("child.save", { id: ava.id, name: "Eva" });
  await expect(rename).rejects.toMatchObject({ status: 404 });
});

test("deleting a child leaves no trace of them, and a sibling untouched", async () => {
  const { family, ava, morning, completeOn } = await avasFamily();
  const leo = await family.addChild({ name: "Leo" });
  const forBoth = { id: morning.id, childIds: [ava.id, leo.id] };
  await family.run("routine.save", forBoth);
  await completeOn(MON);
  await family.complete(morning, leo);
  await family.unlock(ava, await family.addPuzzle());
  await family.addDayOff(ava, TUE);

  await family.run("child.delete", ava);
  await family.run("routine.save", forBoth);
  const everything = Object.values(family.tables()).map((table) => [...table.values()]);
  expect(JSON.stringify(everything)).not.toContain(ava.id);
  expect([family.balance(leo), family.streak(leo).current]).toEqual([5, 1]);
});
