const INSERT = `
  INSERT INTO codes (kind, key, family_id, uid, content, expires_at)
  VALUES ($1, $2, $3, $4, $5, $6) ON CONFLICT (kind, key)`;

function valuesOf({ kind, key, familyId, uid, content, expiresAt }) {
  return [kind, key, familyId, uid, content, expiresAt];
}

export function codeQueries({ query }) {
  return {
    /** False when the code is already there. */
    async add(code) {
      const added = await query(`${INSERT} DO NOTHING RETURNING key`, valuesOf(code));
      return added.length > 0;
    },

    async replace(code) {
      await query(`${INSERT} DO UPDATE SET content = $5, expires_at = $6`, valuesOf(code));
    },

    async find(kind, key) {
      const [code] = await query(
        "SELECT family_id, content FROM codes WHERE kind = $1 AND key = $2",
        [kind, key],
      );
      return code;
    },

    /** Uses up a code that has not expired. Of two callers at once, only one gets it. */
    async take(kind, key, now) {
      const [code] = await query(
        `DELETE FROM codes WHERE kind = $1 AND key = $2 AND expires_at > $3
         RETURNING family_id, content`,
        [kind, key, now],
      );
      return code;
    },

    async removeAll(kind, familyId) {
      await query("DELETE FROM codes WHERE kind = $1 AND family_id = $2", [kind, familyId]);
    },

    async removeExpired(now) {
      await query("DELETE FROM codes WHERE expires_at < $1", [now]);
    },
  };
}
