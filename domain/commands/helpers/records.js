import {
  FREE_LIMITS,
  idsBeyondFreeLimit,
  isAtFreeLimit,
  isPremium,
  isSwitchedOn,
  PREMIUM_LIMITS,
} from "../../plan.js";
import { Refusal } from "../../refusal.js";
import { uuid } from "../../schemas/fields.js";
import { isListed, listed } from "../../tables.js";

export async function find(tx, table, id) {
  const record = await tx.get(table, id);
  if (!record) throw new Refusal("not_found", { table });
  return record;
}

export async function findListed(tx, table, id) {
  const record = await find(tx, table, id);
  if (!isListed(record)) throw new Refusal("not_found", { table });
  return record;
}

/**
 * A `save` command. With every field (`defaults` may be left out) it creates; with fewer it changes
 * only those, so two parents' edits both hold. `write` gets the merged record and the one before.
 */
export function saveCommand({ table, fields, defaults, write }) {
  return {
    schema: fields.partial().extend({ id: uuid }),
    async apply(tx, input, context) {
      const before = await tx.get(table, input.id);
      const record = { ...(before ?? defaults(context, input)), ...input };
      const isWhole = Object.keys(fields.shape).every((name) => record[name] !== undefined);
      const isDeleted = before ? !isListed(before) : await tx.wasRemoved(table, input.id);
      if (!isWhole || isDeleted) throw new Refusal("not_found", { table });
      return write(tx, { record, before }, context);
    },
  };
}

/** Refuses a change to one of a table's `records` that needs premium, unless the family has it. */
export function checkFreeLimit(table, records, { record, before }, { family, now, issuedAt }) {
  if (!isSwitchedOn(record) || isPremium(family, now, issuedAt)) return;
  const details = { table, limit: FREE_LIMITS[table] };
  const isNewlyOn = !before || !isSwitchedOn(before);
  if (isNewlyOn && isAtFreeLimit(table, records)) throw new Refusal("free_limit", details);
  if (idsBeyondFreeLimit(table, records).includes(record.id)) {
    throw new Refusal("read_only", details);
  }
}

/** Stores a child, routine, reward or puzzle, if the family's plan allows it. */
export async function putWithinPlan(tx, table, { record, before }, context) {
  const { family, issuedAt } = context;
  const records = await tx.list(table);
  checkFreeLimit(table, records, { record, before }, context);
  if (before) return tx.put(table, record);

  if (listed(records).length >= PREMIUM_LIMITS[table]) {
    throw new Refusal("too_many", { table, limit: PREMIUM_LIMITS[table] });
  }
  const position = records.reduce((last, other) => Math.max(last, other.position), 0) + 1;
  return tx.put(table, { ...record, familyId: family.id, position, createdAt: issuedAt });
}
