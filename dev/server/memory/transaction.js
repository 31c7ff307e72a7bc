import { beginTransaction } from "../../../sync/memoryTables.js";

/** The device's own `tx`, with what only a server needs added. */
export function beginFamilyTransaction(db, { id: familyId, tables, versions, results }) {
  const tx = {};
  const wasRemoved = (table, id) => versions[table].has(id) && !tx.get(table, id);
  const goOnFrom = (savepoint) => Object.assign(tx, beginTransaction(savepoint), { wasRemoved });
  goOnFrom(tables);

  function moveParent(uid, { from, to }) {
    const account = db.accounts.get(uid);
    if (account?.familyId !== from) return false;
    account.familyId = to;

    const family = tx.get("families", familyId);
    const others = family.parents.filter((parent) => parent.uid !== uid);
    const parents = to ? [...others, { uid, email: account.email }] : others;
    tx.put("families", { ...family, parents, parentUids: parents.map((parent) => parent.uid) });
    return true;
  }

  return Object.assign(tx, {
    async atomically(work) {
      const savepoint = tx.tables();
      goOnFrom(savepoint);
      return work().catch((error) => {
        goOnFrom(savepoint);
        throw error;
      });
    },

    findResults: (ids) => ids.flatMap((id) => results.get(id) ?? []),
    saveResults: (saved) => saved.forEach((result) => results.set(result.id, result)),

    addParent: (uid) => moveParent(uid, { from: null, to: familyId }),
    removeParent: (uid) => moveParent(uid, { from: familyId, to: null }),

    listEntitlements: () => db.entitlements.where((row) => row.familyId === familyId),
    saveEntitlement(entitlement) {
      const key = `${entitlement.source}:${entitlement.purchaseId}`;
      const isOurs = (db.entitlements.get(key)?.familyId ?? familyId) === familyId;
      if (isOurs) db.entitlements.set(key, { ...entitlement, familyId });
      return isOurs;
    },
  });
}
