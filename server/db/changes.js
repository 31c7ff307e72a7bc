import { subHours } from "date-fns/subHours";
import { TABLES, WHOLE_RECORD_DAYS } from "../../domain/tables.js";
import { ApiError } from "../apiError.js";
import { canContinue } from "../family/cursor.js";
import { TABLE_SQL } from "./tables/index.js";

const KEPT_ON_DEVICE = {
  runs: "(status = 'submitted' OR updated_at >= $2)",
  purchases: "(status = 'pending' OR updated_at >= $2)",
};

async function readTables(tables, read) {
  const changes = {};
  for (const table of tables) {
    const records = await read(TABLE_SQL[table].select, table);
    if (records.length > 0) changes[table] = records;
  }
  return changes;
}

function readFirstLoad(query, familyId, now) {
  const keptSince = subHours(now, WHOLE_RECORD_DAYS * 24);
  return readTables(TABLES, (select, table) =>
    table in KEPT_ON_DEVICE
      ? query(`${select} AND ${KEPT_ON_DEVICE[table]}`, [familyId, keptSince])
      : query(select, [familyId]),
  );
}

async function readDeleted(query, familyId, version, changes) {
  const groups = await query(
    `SELECT table_name, array_agg(DISTINCT id) AS ids FROM tombstones
     WHERE family_id = $1 AND version > $2 GROUP BY table_name`,
    [familyId, version],
  );
  const deleted = {};
  for (const { tableName, ids } of groups) {
    const savedAgain = new Set(changes[tableName]?.map((record) => record.id));
    deleted[tableName] = ids.filter((id) => !savedAgain.has(id));
  }
  return deleted;
}

export function changesSince(db, familyId, position, now) {
  return db.snapshot(async (query) => {
    const [head] = await query(
      "SELECT epoch, version, table_versions FROM families WHERE id = $1",
      [familyId],
    );
    if (!head) throw new ApiError("no_family");
    if (!canContinue(position, head)) {
      return { head, changes: await readFirstLoad(query, familyId, now), deleted: {} };
    }

    const hasChanged = (table) => head.tableVersions[table] > position.version;
    const changes = await readTables(TABLES.filter(hasChanged), (select) =>
      query(`${select} AND version > $2`, [familyId, position.version]),
    );
    const deleted = hasChanged("tombstones")
      ? await readDeleted(query, familyId, position.version, changes)
      : {};
    return { head, changes, deleted };
  });
}
