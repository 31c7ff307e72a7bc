import DataLoader from "dataloader";

export function sessionQueries({ query }) {
  async function findParents(sessionIds) {
    const found = await query(
      `SELECT sessions.id AS session_id, uid, family_id, epoch, version
       FROM sessions JOIN accounts USING (uid) LEFT JOIN families ON families.id = family_id
       WHERE sessions.id = ANY($1)`,
      [sessionIds],
    );
    const bySession = new Map(found.map((parent) => [parent.sessionId, parent]));
    return sessionIds.map((id) => bySession.get(id));
  }

  // Requests that arrive together share one read, so the busier the server, the less each costs.
  const parents = new DataLoader(findParents, { cache: false, batchScheduleFn: setImmediate });

  return {
    async create(id, uid) {
      await query("INSERT INTO sessions (id, uid) VALUES ($1, $2)", [id, uid]);
    },

    /** Also gives the family's epoch and version, which is all that an idle poll needs. */
    findParent: (sessionId) => parents.load(sessionId),

    /** False when the session has ended, or a newer refresh token has been used. */
    async advance(id, generation) {
      const advanced = await query(
        `UPDATE sessions SET generation = $2, refreshed_at = now()
         WHERE id = $1 AND generation <= $2 RETURNING id`,
        [id, generation],
      );
      return advanced.length > 0;
    },

    async end(id) {
      await query("DELETE FROM sessions WHERE id = $1", [id]);
    },

    async endAll(uid, { except = null } = {}) {
      await query("DELETE FROM sessions WHERE uid = $1 AND id IS DISTINCT FROM $2", [uid, except]);
    },

    async endUnusedSince(instant) {
      await query("DELETE FROM sessions WHERE refreshed_at < $1", [instant]);
    },
  };
}
