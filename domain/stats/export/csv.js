import Papa from "papaparse";

import { MINUTE_MS } from "../../days.js";
import { listed, recordsOfChild } from "../../tables.js";
import { timelineFromTables } from "../../timeline.js";
import { datedTrophies, linesOf } from "../lines.js";
import { viewOf } from "../view.js";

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

/** Every line of every child's history, oldest first, whatever the plan. `t` words the labels. */
export function familyAsCsv(tables, { today, t }) {
  const rows = listed(tables.children.values()).flatMap((child) => rowsOf(child, tables, today, t));
  const table = {
    fields: CSV_COLUMNS.map((column) => t(`csv.columns.${column}`)),
    data: rows.map((row) => CSV_COLUMNS.map((column) => row[column])),
  };
  return BYTE_ORDER_MARK + Papa.unparse(table, { escapeFormulae: FORMULA });
}

function rowsOf(child, tables, today, t) {
  const [family] = tables.families.values();
  const view = viewOf(timelineFromTables(tables, child.id, today), { isPremium: true });
  const trophies = datedTrophies(recordsOfChild(tables.trophies, child.id), family.timeZone);
  const sources = { ...tables, trophies };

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
  return new Date(Date.parse(date) + minute * MINUTE_MS)
    .toISOString()
    .slice(0, 16)
    .replace("T", " ");
}
