import { ApiError } from "../apiError.js";
import { familyEntitlements } from "./entitlements.js";
import { familyMutations } from "./mutations.js";
import { familyRecords } from "./records.js";
import { families } from "./tables/families.js";

export function familyQueries({ query }) {
  return {
    /** False when its owner already has a family. */
    async create(family) {
      const created = await query(
        `WITH owner AS (
           UPDATE accounts SET family_id = $1, joined_at = now()
           WHERE uid = $2 AND family_id IS NULL RETURNING uid
         )
         INSERT INTO families (id, owner_uid, name, pin_hash, premium_until, time_zone,
           week_starts_on, key_version, key_check, created_at)
         SELECT $1, uid, $3, $4, $5, $6, $7, $8, $9, $10 FROM owner RETURNING id`,
        [family.id, family.ownerUid, ...families.values(family), family.createdAt],
      );
      return created.length > 0;
    },

    async findOwnerUid(id) {
      const [family] = await query("SELECT owner_uid FROM families WHERE id = $1", [id]);
      return family?.ownerUid;
    },

    async findIdsByEmail(email) {
      const found = await query(
        "SELECT DISTINCT family_id FROM accounts WHERE email = $1 AND family_id IS NOT NULL",
        [email],
      );
      return found.map(({ familyId }) => familyId);
    },

    /** Makes every device load its family afresh. */
    async startNewEpoch() {
      await query("UPDATE families SET epoch = gen_random_uuid()");
    },
  };
}

function familyParents({ query, familyId, changed, known }) {
  async function move(sql, uid) {
    const moved = await query(sql, [familyId, uid]);
    changed.add("families");
    known.clear();
    return moved.length > 0;
  }

  return {
    /** False when that parent already has a family. */
    addParent: (uid) =>
      move(
        `UPDATE accounts SET family_id = $1, joined_at = now()
         WHERE uid = $2 AND family_id IS NULL RETURNING uid`,
        uid,
      ),

    /** False when that parent is not in this family. */
    removeParent: (uid) =>
      move(
        `UPDATE accounts SET family_id = NULL, joined_at = NULL
         WHERE family_id = $1 AND uid = $2 RETURNING uid`,
        uid,
      ),
  };
}

// The lock on the family's row orders its writers, so versions commit in order and a cursor can
// never pass a row that commits late.
export function withFamily(db, familyId, work) {
  return db.transaction(async (query) => {
    const [family] = await query("SELECT version FROM families WHERE id = $1 FOR NO KEY UPDATE", [
      familyId,
    ]);
    if (!family) throw new ApiError("no_family");

    const version = family.version + 1;
    const changed = new Set();
    const scope = { query, familyId, version, changed, known: new Map() };
    const result = await work({
      ...familyRecords(scope),
      ...familyMutations(scope),
      ...familyParents(scope),
      ...familyEntitlements(scope),
    });

    if (changed.size > 0) {
      await query(
        "UPDATE families SET version = $2, table_versions = table_versions || $3 WHERE id = $1",
        [familyId, version, Object.fromEntries([...changed].map((table) => [table, version]))],
      );
    }
    return result;
  });
}
