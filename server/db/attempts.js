export function attemptQueries({ query }) {
  return {
    /** Counts a try. Those past `max` do not move the expiry, so a lock always ends. */
    async add({ key, max, now, expiresAt }) {
      const [attempt] = await query(
        `INSERT INTO attempts AS old (key, count, expires_at) VALUES ($1, 1, $4)
         ON CONFLICT (key) DO UPDATE SET
           count = CASE WHEN old.expires_at > $3 THEN old.count + 1 ELSE 1 END,
           expires_at =
             CASE WHEN old.expires_at > $3 AND old.count >= $2 THEN old.expires_at ELSE $4 END
         RETURNING count, expires_at`,
        [key, max, now, expiresAt],
      );
      return attempt;
    },

    async clear(key) {
      await query("DELETE FROM attempts WHERE key = $1", [key]);
    },

    async removeExpired(now) {
      await query("DELETE FROM attempts WHERE expires_at < $1", [now]);
    },
  };
}
