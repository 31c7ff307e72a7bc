import { expect, test } from "@jest/globals";
import { parse } from "csv-parse/sync";
import fc from "fast-check";

import { addDays, eachDay } from "../../../domain/days.js";
import { familyAsCsv } from "../../../domain/stats/export/index.js";
import { feedOf } from "../../../domain/stats/feed.js";
import { measure } from "../../../domain/stats/overview.js";
import { byRoutine, byWeekday } from "../../../domain/stats/routines.js";
import { partsOf, SPAN_KINDS } from "../../../domain/stats/spans.js";
import { spendingOf } from "../../../domain/stats/spending.js";
import { anyLife, playLife } from "../../../test/randomLife.js";
import { statsOf } from "../../../test/statsOf.js";

const FIGURES = ["done", "counted", "waiting", "completeDays", "earned", "spent", "adjusted"];
const sum = (items, name) => items.reduce((total, item) => total + item[name], 0);
const totalOf = (items) => Object.fromEntries(FIGURES.map((name) => [name, sum(items, name)]));

// From whole runs, purchases and the ledger. It shares no code with the timeline or with history.
function recountDay(family, childId, date) {
  const { runs, routines, purchases, daysOff } = family.tables();
  const today = family.today();
  const runOf = (routine) => runs.get(`${routine.id}:${childId}:${date}`);
  const withStatus = (status) =>
    [...routines.values()].filter(
      (routine) => (runOf(routine)?.status ?? "in_progress") === status,
    );

  const unfinished = withStatus("in_progress").filter((routine) => {
    const period = routine.periods.filter(({ from }) => from <= date).at(-1);
    const isExcused = [...daysOff.values()].some(
      (off) =>
        off.childId === childId &&
        off.from <= date &&
        date <= off.to &&
        [null, routine.id].includes(off.routineId),
    );
    const isDue =
      period?.active &&
      period.childIds.includes(childId) &&
      period.days.includes(new Date(date).getUTCDay());
    return isDue && !isExcused && (date >= today || date >= period.missableFrom);
  });
  const isOpen =
    date >= today || unfinished.every((routine) => runOf(routine)?.sentBackUntil >= today);

  const dateOf = (row) =>
    (runs.get(row.sourceId) ?? purchases.get(row.sourceId))?.date ?? row.at.slice(0, 10);
  const rows = family.ledger.filter((row) => row.childId === childId && dateOf(row) === date);
  const coins = (...kinds) =>
    sum(
      rows.filter(({ kind }) => kinds.includes(kind)),
      "amount",
    );

  const done = withStatus("approved").length;
  const waiting = withStatus("submitted").length;
  return {
    date,
    done,
    waiting,
    counted: done + (isOpen ? 0 : unfinished.length),
    completeDays: Number(done > 0 && waiting + unfinished.length === 0),
    earned: coins("run", "undo"),
    spent: -coins("purchase", "refund"),
    adjusted: coins("adjustment"),
    net: sum(rows, "amount"),
  };
}

function checkChild(family, child, isPremium) {
  const today = family.today();
  const recount = eachDay("2027-01-01", today).map((date) => recountDay(family, child.id, date));
  const visible = recount.filter(({ date }) => isPremium || date > addDays(today, -30));
  const expected = ({ from, to }) =>
    totalOf(visible.filter(({ date }) => from <= date && date <= to));
  const { view, span, overview, days, sources } = statsOf(family, child, { isPremium });

  for (const kind of SPAN_KINDS) {
    const { total, parts } = overview(kind);
    expect(total).toMatchObject(expected(span(kind)));
    expect(total).toMatchObject(totalOf(parts));
    expect(parts).toMatchObject(parts.map(expected));
  }

  const { total } = overview("all");
  const weeks = partsOf(view, span("all"), "week").map((week) => measure(view, week));
  expect(total).toMatchObject(totalOf(weeks));
  expect(total).toMatchObject(totalOf(byWeekday(days("all"), 1)));
  expect(sum(byRoutine(days("all")), "counted")).toBe(total.counted);
  expect(sum(spendingOf(days("all")), "coins")).toBe(total.spent);
  if (isPremium) expect(total.earned + total.adjusted - total.spent).toBe(family.balance(child));

  for (const { day, lines, balance } of feedOf(view, sources).entries) {
    const soFar = recount.filter(({ date }) => date <= day.date);
    expect([sum(lines, "coins"), balance]).toEqual([soFar.at(-1).net, sum(soFar, "net")]);
  }
}

function checkCsv(family, child) {
  const csv = familyAsCsv(family.tables(), {
    today: family.today(),
    t: (key) => key.split(".").at(-1),
  });
  const rows = parse(csv, { bom: true, cast: true, columns: true }).filter(
    (row) => row.child === child.name,
  );
  expect([sum(rows, "coins"), rows.at(-1)?.balance ?? 0]).toEqual(
    Array(2).fill(family.balance(child)),
  );
}

test("after any life, every figure equals a recount from the raw runs and the ledger", () =>
  fc.assert(
    fc.asyncProperty(anyLife, async (events) => {
      const { family, children } = await playLife(events);
      for (const child of children) {
        checkChild(family, child, true);
        checkChild(family, child, false);
        checkCsv(family, child);
      }
    }),
    { seed: 5, numRuns: 40 },
  ));
