import { monthOf } from "../domain/days.js";
import { TABLES } from "../domain/tables.js";
import { erase, readAll, writeAll } from "./scope.js";

const FORMAT = 1;

// Tables that grow are stored in shards, so a change rewrites little and no key gets large.
const SHARD_OF = {
  runs: (run) => `${run.date}.${run.childId}`,
  purchases: (purchase) => monthOf(purchase.date),
  history: (record) => record.month,
  entries: (entry) => monthOf(entry.date),
  routines: (routine) => Math.floor(routine.position / 16),
};

/**
 * The server's records as last pulled. An index, written after them, holds the cursor and names
 * every shard. Entries have no bound, so they go to `documents`.
 */
export function createFamilyCache({ keyValue, documents }) {
  let shards = new Set();
  const dirty = new Set();

  /** The cache as a first load, or null when it is missing or damaged and must be pulled again. */
  async function load() {
    const stored = new Map([...(await readAll(keyValue)), ...(await readAll(documents))]);
    const index = stored.get("index");
    const isWhole =
      index?.format === FORMAT &&
      Array.isArray(index.shards) &&
      index.shards.every((shard) => isRecordList(stored.get(shard)));
    if (!isWhole) {
      await erase(keyValue);
      await erase(documents);
      return null;
    }
    shards = new Set(index.shards);
    const recordsOf = (table) =>
      index.shards.filter((shard) => tableOf(shard) === table).flatMap((s) => stored.get(s));
    const changes = Object.fromEntries(TABLES.map((table) => [table, recordsOf(table)]));
    return { cursor: index.cursor, changes };
  }

  function noteChanges(before, after) {
    for (const table of TABLES.filter((name) => before[name] !== after[name])) {
      for (const record of [...before[table].values(), ...after[table].values()]) {
        const isSame = before[table].get(record.id) === after[table].get(record.id);
        if (!isSame) dirty.add(shardOf(table, record));
      }
    }
  }

  /** Writes what differs between the two. What a failed save left out goes with the next one. */
  async function save(before, after, cursor) {
    noteChanges(before, after);
    const pairs = [...dirtyShardsOf(after)];
    const emptied = pairs.filter(([, records]) => records.length === 0).map(([shard]) => shard);
    const kept = [...new Set([...shards, ...dirty])].filter((shard) => !emptied.includes(shard));

    // Half of this save would leave records that name a missing child, so half must read as damaged.
    const losesChild = [...before.children.keys()].some((id) => !after.children.has(id));
    if (losesChild) await keyValue.multiRemove(["index"]);

    for (const store of [documents, keyValue]) {
      const own = pairs.filter(([shard]) => storeOf(shard) === store);
      await writeAll(store, own);
    }
    await writeAll(keyValue, [["index", { format: FORMAT, cursor, shards: kept }]]);
    shards = new Set(kept);
    dirty.clear();
    for (const shard of emptied) await storeOf(shard).multiRemove([shard]);
  }

  function dirtyShardsOf(tables) {
    const records = new Map([...dirty].map((shard) => [shard, []]));
    for (const table of new Set([...dirty].map(tableOf))) {
      for (const record of tables[table].values()) {
        records.get(shardOf(table, record))?.push(record);
      }
    }
    return records;
  }

  function storeOf(shard) {
    return tableOf(shard) === "entries" ? documents : keyValue;
  }

  return { load, save };
}

function shardOf(table, record) {
  return SHARD_OF[table] ? `${table}.${SHARD_OF[table](record)}` : table;
}

function tableOf(shard) {
  return shard.split(".")[0];
}

function isRecordList(value) {
  return Array.isArray(value) && value.every((record) => typeof record?.id === "string");
}
