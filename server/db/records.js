import { CHILD_TABLES } from "../../domain/tables.js";
import { TABLE_SQL } from "./tables/index.js";

/**
 * The `tx` that commands see. Every write takes `version` and names its table in `changed`. Nobody
 * else can write to a locked family, so `known` spares a batch from reading a record twice.
 */
export function familyRecords({ query, familyId, version, changed, known }) {
  function leaveTombstones(table, condition, id) {
    changed.add("tombstones");
    return query(
      `INSERT INTO tombstones (family_id, version, table_name, id)
       SELECT $1, $3, $4, id FROM (${TABLE_SQL[table].select} AND ${condition}) AS removed`,
      [familyId, id, version, table],
    );
  }

  return {
    async get(table, id) {
      const key = `${table} ${id}`;
      if (!known.has(key)) {
        const [record] = await query(`${TABLE_SQL[table].select} AND id = $2`, [familyId, id]);
        known.set(key, record);
      }
      return known.get(key);
    },

    list(table, childId) {
      const { select } = TABLE_SQL[table];
      return childId
        ? query(`${select} AND child_id = $2`, [familyId, childId])
        : query(select, [familyId]);
    },

    async put(table, record) {
      const { upsert, values } = TABLE_SQL[table];
      await query(upsert, [familyId, version, ...values(record)]);
      changed.add(table);
      known.set(`${table} ${record.id}`, record);
    },

    async remove(table, id) {
      // Foreign keys delete a child's rows, and devices must hear of each.
      for (const owned of table === "children" ? CHILD_TABLES : []) {
        await leaveTombstones(owned, "child_id = $2", id);
      }
      await leaveTombstones(table, "id = $2", id);
      await query(TABLE_SQL[table].remove, [familyId, id]);
      known.clear();
    },

    async wasRemoved(table, id) {
      const found = await query(
        "SELECT FROM tombstones WHERE family_id = $1 AND table_name = $2 AND id = $3",
        [familyId, table, id],
      );
      return found.length > 0;
    },

    async addCoins({ childId, amount, held = 0, kind, sourceId, at }) {
      await query(
        `WITH entry AS (
           INSERT INTO ledger (family_id, child_id, amount, kind, source_id, at)
           SELECT $1, $3, $4, $6, $7, $8 WHERE $4::integer <> 0
         )
         UPDATE children
         SET version = $2, coin_balance = coin_balance + $4, held_coins = held_coins + $5
         WHERE family_id = $1 AND id = $3`,
        [familyId, version, childId, amount, held, kind, sourceId, at],
      );
      changed.add("children");
      known.delete(`children ${childId}`);
    },
  };
}
