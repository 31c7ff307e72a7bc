import { email } from "../domain/schemas/account.js";
import { day } from "../domain/schemas/fields.js";
import { openStore } from "./db/store.js";
import { exitWith } from "./exitWith.js";
import { grantPremium } from "./family/premium.js";
import { createLog } from "./log.js";
import { readSettings } from "./settings.js";

const USAGE = `Usage:
  npm run admin -- grant-premium <a parent's e-mail address> <last day, YYYY-MM-DD>
  npm run admin -- new-epoch`;

async function grant(store, address, lastDay) {
  const parent = email.safeParse(address).data;
  if (!parent || !day.safeParse(lastDay).success) throw new Error(USAGE);
  const familyIds = await store.families.findIdsByEmail(parent);
  if (familyIds.length === 0) throw new Error(`No family has a parent with the address ${parent}.`);

  for (const familyId of familyIds) {
    const { expiresAt } = await grantPremium(store, familyId, `${lastDay}T23:59:59.999Z`);
    console.log(`Family ${familyId} has premium until ${expiresAt}.`);
  }
}

async function newEpoch(store) {
  await store.families.startNewEpoch();
  console.log("Every device will load its family afresh at its next sync.");
}

const TASKS = new Map([
  ["grant-premium", grant],
  ["new-epoch", newEpoch],
]);

async function run([name, ...args]) {
  if (!TASKS.has(name)) throw new Error(USAGE);
  const { DATABASE_URL } = readSettings(process.env);
  const store = await openStore({ url: DATABASE_URL, poolSize: 1, log: createLog() });
  await TASKS.get(name)(store, ...args).finally(store.close);
}

run(process.argv.slice(2)).catch(exitWith);
