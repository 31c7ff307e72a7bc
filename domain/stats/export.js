import Papa from "papaparse";

import { readMoves, readRuns } from "../history.js";
import { listed } from "../tables.js";
import { buildTimeline } from "../timeline.js";
import { datedTrophies, linesOf } from "./lines.js";
import { viewOf } from "./view.js";

const CSV_COLUMNS = [
  "date",
  "child",
  "kind",
  "title",
  "outcome",
  "stepsDone",
  "stepCount",
  "finishedAt",
  "coins",
  "balance",
];

// Papa's own pattern lets a formula through when it has a line break in it.
const FORMULA = /^[=+\-@\t\r]/;
// Without this mark Excel reads the file in the system's legacy encoding.
const BYTE_ORDER_MARK = "\uFEFF";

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

/** Every line of every child's history, oldest first, whatever the plan. `t` words the labels. */
export function familyAsCsv(tables, { today, t }) {
  const rows = listed(tables.children.values()).flatMap((child) => rowsOf(child, tables, today, t));
  const table = {
    fields: CSV_COLUMNS.map((column) => t(`csv.columns.${column}`)),
    data: rows.map((row) => CSV_COLUMNS.map((column) => row[column])),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA });
}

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

function rowsOf(child, tables, today, t) {
  const [family] = tables.families.values();
  const own = (table) => [...tables[table].values()].filter(({ childId }) => childId === child.id);
  const timeline = buildTimeline({
    childId: child.id,
    today,
    routines: [...tables.routines.values()],
    daysOff: own("daysOff"),
    history: own("history"),
  });
  const view = viewOf(timeline, { isPremium: true });
  const sources = { ...tables, trophies: datedTrophies(own("trophies"), family.timeZone) };

  const [kinds, outcomes] = ["csv.kinds", "outcome"].map((key) => t(key, { returnObjects: true }));

  let balance = 0;
  return view.daysIn(view.shown).flatMap((day) =>
    linesOf(day, sources).map((line) => {
      balance += line.coins;
      return {
        ...line,
        date: day.date,
        child: child.name,
        kind: kinds[line.kind],
        title: line.kind === "trophy" ? t("line.trophy", { count: line.threshold }) : line.title,
        outcome: outcomes[line.outcome],
        finishedAt: Number.isInteger(line.finishMinute)
          ? wallClock(day.date, line.finishMinute)
          : null,
        balance,
      };
    }),
  );
}

// "2027-01-04 07:25", which spreadsheets read as a date and time in any locale.
function wallClock(date, minute) {
  return new Date(Date.parse(date) + minute * 60_000).toISOString().slice(0, 16).replace("T", " ");
}

function pick(record, fields) {
  return Object.fromEntries(fields.map((field) => [field, record[field]]));
}
