const SELECT =
  "SELECT uid, email, family_id, password_hash, provider, subject, revocation_token FROM accounts";

export function accountQueries({ query }) {
  return {
    /** False when the e-mail address or the identity already has an account. */
    async create({ uid, email, passwordHash, provider, subject }) {
      const created = await query(
        `INSERT INTO accounts (uid, email, password_hash, provider, subject)
         VALUES ($1, $2, $3, $4, $5) ON CONFLICT DO NOTHING RETURNING uid`,
        [uid, email, passwordHash, provider, subject],
      );
      return created.length > 0;
    },

    async find(uid) {
      const [account] = await query(`${SELECT} WHERE uid = $1`, [uid]);
      return account;
    },

    /** Only accounts that have a password are known by their address. */
    async findByEmail(email) {
      const [account] = await query(`${SELECT} WHERE email = $1 AND password_hash IS NOT NULL`, [
        email,
      ]);
      return account;
    },

    async findByIdentity(provider, subject) {
      const [account] = await query(`${SELECT} WHERE provider = $1 AND subject = $2`, [
        provider,
        subject,
      ]);
      return account;
    },

    /** False when another account already signs in with this one's address. */
    async setPassword(uid, passwordHash) {
      try {
        await query("UPDATE accounts SET password_hash = $2 WHERE uid = $1", [uid, passwordHash]);
        return true;
      } catch (error) {
        if (error.constraint === "accounts_password_email") return false;
        throw error;
      }
    },

    async setRevocationToken(uid, token) {
      await query("UPDATE accounts SET revocation_token = $2 WHERE uid = $1", [uid, token]);
    },

    /** Foreign keys take with it the family that it owns, and all of that family's rows. */
    async remove(uid) {
      await query("DELETE FROM accounts WHERE uid = $1", [uid]);
    },
  };
}
