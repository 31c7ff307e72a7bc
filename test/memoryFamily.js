import { randomUUID } from "node:crypto";

import { countStreak } from "../domain/streaks.js";
import { timelineFromTables } from "../domain/timeline.js";
import { beginTransaction, emptyTables } from "../sync/memoryTables.js";
import { familyActions } from "./familyActions.js";

export const FAR_FUTURE = "2099-01-01T00:00:00.000Z";

export function familyRecord(fields) {
  return {
    id: randomUUID(),
    name: "Test",
    ownerUid: randomUUID(),
    timeZone: "UTC",
    weekStartsOn: 1,
    keyVersion: 1,
    keyCheck: null,
    premiumUntil: FAR_FUTURE,
    createdAt: "2027-01-04T00:00:00.000Z",
    ...fields,
  };
}

/**
 * A premium family in memory, with a clock that stands still until it is set. It starts early on
 * Monday 2027-01-04 unless `createdAt` says otherwise.
 */
export function createMemoryFamily(fields) {
  const record = familyRecord(fields);
  const ledger = [];
  let tables = { ...emptyTables(), families: new Map([[record.id, record]]) };
  let now = record.createdAt;
  let sharedTx = null;

  async function transact(work) {
    if (sharedTx) return work(sharedTx);
    const tx = beginTransaction(tables);
    const rows = [];
    function addCoins(row) {
      rows.push(row);
      tx.addCoins(row);
    }
    const result = await work({ ...tx, addCoins });
    tables = tx.tables();
    for (const row of rows) ledger.push(row);
    return result;
  }

  const actions = familyActions({
    familyId: record.id,
    parentUid: record.ownerUid,
    timeZone: record.timeZone,
    transact,
    now: () => now,
  });

  const timeline = (child) => timelineFromTables(tables, child.id, actions.today());

  return {
    ...actions,
    ledger,
    timeline,
    tables: () => tables,
    balance: (child) => tables.children.get(child.id).coinBalance,

    streak(child) {
      const { current, best } = countStreak(timeline(child));
      return { current, best };
    },

    /** Sets the clock to a time on the family's wall clock. */
    setClock(day, time = "12:00") {
      now = actions.instantAt(day, time);
    },

    /** For years of commands: each transaction of its own would copy the tables it writes. */
    inOneTransaction: (work) =>
      transact(async (tx) => {
        sharedTx = tx;
        await work().finally(() => (sharedTx = null));
      }),
  };
}
