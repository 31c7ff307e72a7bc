import { randomUUID } from "node:crypto";
import pLimit from "p-limit";
import { isKeptOnDevice, TABLES } from "../../../domain/tables.js";
import { ApiError } from "../../../server/apiError.js";
import { emptyTables } from "../../../sync/memoryTables.js";
import { beginFamilyTransaction } from "./transaction.js";

/** Gives the next version to every id whose record was written or removed. */
function commit(family, tables) {
  if (tables === family.tables) return;
  family.version += 1;
  for (const table of TABLES.filter((name) => tables[name] !== family.tables[name])) {
    const [before, after] = [family.tables[table], tables[table]];
    for (const id of [...before.keys(), ...after.keys()]) {
      if (before.get(id) !== after.get(id)) family.versions[table].set(id, family.version);
    }
  }
  family.tables = tables;
}

export function memoryFamilies(db) {
  function findFamily(id) {
    if (!db.families.has(id)) throw new ApiError("no_family");
    return db.families.get(id);
  }

  async function withFamily(id, work) {
    const family = findFamily(id);
    return family.inTurn(async () => {
      const tx = beginFamilyTransaction(db, family);
      const result = await work(tx);
      commit(family, tx.tables());
      return result;
    });
  }

  async function changesSince(id, since, now) {
    const { version, versions, tables } = findFamily(id);
    const isFirstLoad = since === null;
    const [changes, deleted] = [{}, {}];
    for (const table of TABLES) {
      for (const [recordId, changedAt] of versions[table]) {
        const record = tables[table].get(recordId);
        const isWanted = isFirstLoad
          ? record && isKeptOnDevice(table, record, now.toISOString())
          : changedAt > since;
        if (isWanted && record) (changes[table] ??= []).push(record);
        else if (isWanted) (deleted[table] ??= []).push(recordId);
      }
    }
    return { version, changes, deleted };
  }

  const families = {
    async create(record) {
      const { id, ownerUid } = record;
      if (db.accounts.get(ownerUid).familyId) return false;
      db.families.set(id, {
        id,
        ownerUid,
        epoch: randomUUID(),
        version: 0,
        tables: emptyTables(),
        versions: emptyTables(),
        results: new Map(),
        inTurn: pLimit(1),
      });
      return withFamily(id, (tx) => {
        tx.put("families", { ...record, parents: [] });
        return tx.addParent(ownerUid);
      });
    },
    findOwnerUid: async (id) => db.families.get(id)?.ownerUid,
  };

  return { families, withFamily, changesSince };
}
