import * as children from "./children.js";
import * as diary from "./diary.js";
import * as families from "./families.js";
import * as routines from "./routines.js";
import * as shop from "./shop.js";

/**
 * The SQL of each synced table. `select` ends in a WHERE on the family ($1), so a caller can only
 * narrow it. `upsert` takes the family, the version, and then `values(record)`.
 */
export const TABLE_SQL = { ...families, ...children, ...routines, ...shop, ...diary };
