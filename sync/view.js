import isEqual from "fast-deep-equal";

import { runCommand } from "../domain/commands/index.js";
import { isKeptOnDevice, TABLES, WAITING_STATUS } from "../domain/tables.js";
import { beginTransaction } from "./memoryTables.js";

export async function withCommand(tables, mutation, context) {
  const tx = beginTransaction(tables);
  await runCommand(tx, mutation, context);
  return tx.tables();
}

/**
 * A command that no longer fits is left out of the view, and the server still gets to judge it. That
 * goes for any failure: a cache that a crash left half written must not keep the app from opening.
 */
export async function withOutbox(confirmed, mutations, context) {
  let tables = confirmed;
  for (const mutation of mutations) {
    tables = await withCommand(tables, mutation, context).catch(() => tables);
  }
  return tables;
}

export function withChanges(tables, { changes = {}, deleted = {} }) {
  const tx = beginTransaction(tables);
  for (const table of TABLES) deleted[table]?.forEach((id) => tx.remove(table, id));
  for (const table of TABLES) changes[table]?.forEach((record) => tx.put(table, record));
  return tx.tables();
}

export function withoutOldRecords(tables, now) {
  const tx = beginTransaction(tables);
  for (const table of Object.keys(WAITING_STATUS)) {
    for (const record of tables[table].values()) {
      if (!isKeptOnDevice(table, record, now)) tx.remove(table, record.id);
    }
  }
  return tx.tables();
}

/** `next`, reusing every record and table of `shown` that is equal, so only real changes render. */
export function keepingIdentity(shown, next) {
  return Object.fromEntries(TABLES.map((table) => [table, reuse(shown[table], next[table])]));
}

function reuse(shown, next) {
  if (shown === next) return shown;
  let isSame = shown.size === next.size;
  const merged = new Map();
  for (const [id, record] of next) {
    const isUnchanged = isEqual(shown.get(id), record);
    merged.set(id, isUnchanged ? shown.get(id) : record);
    isSame &&= isUnchanged;
  }
  return isSame ? shown : merged;
}
