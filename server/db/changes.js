import { subHours } from "date-fns/subHours";
import { TABLES, WHOLE_RECORD_DAYS } from "../../domain/tables.js";
import { ApiError } from "../apiError.js";
import { camelCase } from "./database.js";
import { TABLE_SQL } from "./tables/index.js";

// A sync is one statement with a column for each table: one snapshot, and one round trip.
function tableColumns(conditionFor) {
  return TABLES.map(
    (table) => `(
      SELECT json_agg(record) FROM (${TABLE_SQL[table].select} AND ${conditionFor(table)}) AS record
    ) AS "${table}"`,
  ).join();
}

const KEPT_ON_DEVICE = {
  runs: "(status = 'submitted' OR updated_at >= $2)",
  purchases: "(status = 'pending' OR updated_at >= $2)",
};

const FIRST_LOAD = `
  SELECT version, ${tableColumns((table) => KEPT_ON_DEVICE[table] ?? "true")}
  FROM families WHERE id = $1`;

const CHANGES = `
  SELECT version,
    ${tableColumns((table) => `(head.table_versions -> '${table}')::integer > $2 AND version > $2`)},
    (
      SELECT json_object_agg(table_name, ids) FROM (
        SELECT table_name, array_agg(id) AS ids FROM tombstones
        WHERE family_id = $1 AND version > $2 GROUP BY table_name
      ) AS by_table
    ) AS tombstones
  FROM families AS head WHERE id = $1`;

// In JSON, PostgreSQL writes an instant in its own zone. Records compare them as UTC strings.
const INSTANT_COLUMN = /_at$|^premium_until$/;

function toRecords(rows) {
  const columns = Object.keys(rows[0]).map((name) => [
    name,
    camelCase(name),
    INSTANT_COLUMN.test(name),
  ]);
  return rows.map((row) =>
    Object.fromEntries(
      columns.map(([name, field, isInstant]) => [
        field,
        isInstant && row[name] ? new Date(row[name]).toISOString() : row[name],
      ]),
    ),
  );
}

function toPull({ version, tombstones, ...tables }) {
  const changes = {};
  for (const table of TABLES) if (tables[table]) changes[table] = toRecords(tables[table]);
  return { version, changes, deleted: tombstones ?? {} };
}

/** Everything after `version`, or a first load when that is null. */
export async function changesSince({ query }, familyId, version, now) {
  const [row] = await (version === null
    ? query(FIRST_LOAD, [familyId, subHours(now, WHOLE_RECORD_DAYS * 24)])
    : query(CHANGES, [familyId, version]));
  if (!row) throw new ApiError("no_family");
  return toPull(row);
}
