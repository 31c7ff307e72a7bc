import { randomUUID } from "node:crypto";
import { readFileSync } from "node:fs";
import { beforeEach, expect, test } from "@jest/globals";
import { parse } from "csv-parse/sync";
import { createInstance } from "i18next";

import { familyAsCsv, familyAsJson } from "../../../domain/stats/export/index.js";
import { createMemoryFamily } from "../../../test/memoryFamily.js";

const translation = JSON.parse(
  readFileSync(new URL("../../../locales/en/stats.json", import.meta.url)),
);
const t = await createInstance().init({ lng: "en", resources: { en: { translation } } });
const SECRETS = { pinHash: "hash-of-the-pin", keyCheck: "a2V5Q2hlY2s=" };
let family;
let ava;

beforeEach(async () => {
  family = createMemoryFamily({ ...SECRETS, premiumUntil: null });
  ava = await family.addChild({ pictureSecret: ["🐙", "🐳", "🦀"] });
});

const csv = () => familyAsCsv(family.tables(), { today: family.today(), t });
const rows = () => parse(csv(), { bom: true, columns: true });

test("another parser reads an awkward title back whole, from a day the free plan hides", async () => {
  const title = 'Зубы, "bed"/🛏';
  const routine = await family.addRoutine(ava, { title });
  family.setClock("2027-01-05", "00:03");
  await family.complete(routine, ava, "2027-01-04");
  family.setClock("2027-06-01");

  expect(csv()).toMatch(/^\uFEFFDate,Child,.*\r\n/);
  expect(rows()[0]).toEqual({
    Date: "2027-01-04",
    Child: "Ava",
    Type: "Routine",
    Title: title,
    Outcome: "Done",
    "Steps done": "3",
    Steps: "3",
    Finished: "2027-01-05 00:03",
    Coins: "5",
    Balance: "5",
  });
  expect(rows()[1]).toMatchObject({ Date: "2027-01-05", Outcome: "Missed", Coins: "0" });
});

test.each(["=1+1", "+1", "-1+2", "@SUM(A1)", "=1+1\nmore"])(
  "%j stays text, and a loss stays a number",
  async (title) => {
    await family.giveCoins(ava, 9);
    await family.giveCoins(ava, -4, title);
    expect(rows().at(-1)).toMatchObject({ Title: `'${title}`, Coins: "-4", Balance: "5" });
  },
);

test("a routine's title and a child's name are never formulas", async () => {
  await family.run("child.save", { id: ava.id, name: "=A1" });
  await family.addRoutine(ava, { title: "=1+1" });
  expect(rows()).toMatchObject([{ Child: "'=A1", Title: "'=1+1" }]);
});

test("the JSON holds the family's history, and none of its secrets", async () => {
  const wrappedKey = "d3JhcHBlZEtleQ==";
  await family.run("keyEnvelope.save", { deviceId: randomUUID(), keyVersion: 1, wrappedKey });
  await family.complete(await family.addRoutine(ava), ava);
  await family.buy(ava, await family.addReward({ price: 2 }));
  family.setClock("2027-06-01");

  const json = familyAsJson(family.tables(), { now: family.now() });
  expect(JSON.parse(json)).toMatchObject({
    family: { name: "Test" },
    children: [{ name: "Ava", coinBalance: 3 }],
    routines: [{ title: "Morning" }],
    runs: [{ childId: ava.id, date: "2027-01-04", status: "approved", coins: 5 }],
    coinMoves: [{ title: "Movie night", amount: -2 }],
  });
  for (const secret of [...Object.values(SECRETS), wrappedKey, "🐙"])
    expect(json).not.toContain(secret);
});
