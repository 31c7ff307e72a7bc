export function entitlementQueries({ query }) {
  return {
    /** Takes one that is due a check, and puts it off so that no other server takes it too. */
    async claimDue(now, retryAt) {
      const [entitlement] = await query(
        `UPDATE entitlements SET check_at = $2
         WHERE (source, purchase_id) = (
           SELECT source, purchase_id FROM entitlements WHERE check_at <= $1
           ORDER BY check_at LIMIT 1 FOR UPDATE SKIP LOCKED
         )
         RETURNING source, purchase_id, family_id, product_id, expires_at`,
        [now, retryAt],
      );
      return entitlement;
    },
  };
}

export function familyEntitlements({ query, familyId }) {
  return {
    listEntitlements() {
      return query("SELECT product_id, expires_at FROM entitlements WHERE family_id = $1", [
        familyId,
      ]);
    },

    /** False when the purchase is tied to another family. */
    async saveEntitlement({ source, purchaseId, productId, expiresAt, checkAt }) {
      const saved = await query(
        `INSERT INTO entitlements (family_id, source, purchase_id, product_id, expires_at, check_at)
         VALUES ($1, $2, $3, $4, $5, $6)
         ON CONFLICT (source, purchase_id) DO UPDATE
           SET product_id = $4, expires_at = $5, check_at = $6 WHERE entitlements.family_id = $1
         RETURNING purchase_id`,
        [familyId, source, purchaseId, productId, expiresAt, checkAt],
      );
      return saved.length > 0;
    },
  };
}
