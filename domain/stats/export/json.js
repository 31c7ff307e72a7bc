import { readMoves, readRuns } from "../../history.js";
import { listed } from "../../tables.js";

// These name what goes out rather than what stays in, so a secret added later stays private.
const FAMILY_FIELDS = [
  "id",
  "name",
  "parents",
  "timeZone",
  "weekStartsOn",
  "premiumUntil",
  "createdAt",
];
const CHILD_FIELDS = [
  "id",
  "name",
  "avatar",
  "color",
  "coinBalance",
  "heldCoins",
  "bestStreak",
  "oneStepMode",
  "readAloud",
  "savingForRewardId",
  "createdAt",
];
const WHOLE_TABLES = [
  "routines",
  "rewards",
  "puzzles",
  "puzzleProgress",
  "trophies",
  "daysOff",
  "entries",
];

/** The family's records, with history unpacked. Diaries and notes stay sealed. */
export function familyAsJson(tables, { now }) {
  const all = (table) => [...tables[table].values()];
  const unpacked = (read) =>
    all("history")
      .flatMap((record) => read(record).map((item) => ({ childId: record.childId, ...item })))
      .sort((a, b) => Date.parse(a.date) - Date.parse(b.date));
  return JSON.stringify({
    format: 1,
    exportedAt: now,
    family: pick(all("families")[0], FAMILY_FIELDS),
    children: listed(all("children")).map((child) => pick(child, CHILD_FIELDS)),
    ...Object.fromEntries(WHOLE_TABLES.map((table) => [table, all(table)])),
    runs: unpacked(readRuns),
    coinMoves: unpacked(readMoves),
    pendingPurchases: all("purchases").filter(({ status }) => status === "pending"),
  });
}

function pick(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}
