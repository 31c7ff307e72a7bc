export function deviceQueries({ query }) {
  return {
    async save({ parentUid, id, sessionId, pushToken, platform }) {
      await query(
        `INSERT INTO devices (parent_uid, id, session_id, push_token, platform)
         VALUES ($1, $2, $3, $4, $5)
         ON CONFLICT (parent_uid, id) DO UPDATE SET session_id = $3, push_token = $4, platform = $5`,
        [parentUid, id, sessionId, pushToken, platform],
      );
    },

    async remove(parentUid, id) {
      await query("DELETE FROM devices WHERE parent_uid = $1 AND id = $2", [parentUid, id]);
    },

    async forgetToken(pushToken) {
      await query("DELETE FROM devices WHERE push_token = $1", [pushToken]);
    },

    listReachable(familyId) {
      return query(
        `SELECT DISTINCT push_token, platform FROM devices JOIN accounts ON uid = parent_uid
         WHERE family_id = $1 AND push_token IS NOT NULL`,
        [familyId],
      );
    },
  };
}
