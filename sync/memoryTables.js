import { CHILD_TABLES, TABLES } from "../domain/tables.js";

/** A family in memory: a Map of records by id for each table. Never changed in place. */
export function emptyTables() {
  return Object.fromEntries(TABLES.map((table) => [table, new Map()]));
}

/** The commands' `tx` over `base`. It copies a table on first write, so rollback is forgetting it. */
export function beginTransaction(base) {
  let tables = base;

  function writable(table) {
    if (tables[table] === base[table]) tables = { ...tables, [table]: new Map(base[table]) };
    return tables[table];
  }

  function list(table, childId) {
    const records = [...tables[table].values()];
    return childId ? records.filter((record) => record.childId === childId) : records;
  }

  function put(table, record) {
    writable(table).set(record.id, record);
  }

  function remove(table, id) {
    if (tables[table].has(id)) writable(table).delete(id);
    if (table !== "children") return;
    for (const childTable of CHILD_TABLES) {
      for (const record of list(childTable, id)) remove(childTable, record.id);
    }
  }

  function addCoins({ childId, amount, held }) {
    const child = tables.children.get(childId);
    put("children", {
      ...child,
      coinBalance: child.coinBalance + amount,
      heldCoins: child.heldCoins + held,
    });
  }

  return {
    get: (table, id) => tables[table].get(id),
    list,
    put,
    remove,
    // A device keeps no tombstones. The server, which does, has the last word.
    wasRemoved: () => false,
    addCoins,
    tables: () => tables,
  };
}
