export function memoryAccounts(db) {
  const withEmail = (email) =>
    db.accounts.where((row) => row.passwordHash && row.email === email)[0];
  const withIdentity = (provider, subject) =>
    db.accounts.where((row) => row.provider === provider && row.subject === subject)[0];

  function removeFamily(id) {
    db.families.delete(id);
    for (const rows of [db.codes, db.entitlements]) rows.deleteWhere((row) => row.familyId === id);
    for (const account of db.accounts.where((row) => row.familyId === id)) account.familyId = null;
  }

  const accounts = {
    async create(account) {
      const isTaken = account.provider
        ? withIdentity(account.provider, account.subject)
        : withEmail(account.email);
      if (!isTaken) db.accounts.set(account.uid, { ...account, familyId: null });
      return !isTaken;
    },
    find: async (uid) => db.accounts.get(uid),
    findByEmail: async (email) => withEmail(email),
    findByIdentity: async (provider, subject) => withIdentity(provider, subject),
    async setPassword(uid, passwordHash) {
      const account = db.accounts.get(uid);
      const isFree = (withEmail(account.email) ?? account) === account;
      if (isFree) account.passwordHash = passwordHash;
      return isFree;
    },
    async setRevocationToken(uid, token) {
      db.accounts.get(uid).revocationToken = token;
    },
    async remove(uid) {
      for (const { id } of db.families.where((family) => family.ownerUid === uid)) removeFamily(id);
      db.accounts.delete(uid);
      for (const rows of [db.codes, db.sessions]) rows.deleteWhere((row) => row.uid === uid);
    },
  };

  const sessions = {
    create: async (id, uid) => db.sessions.set(id, { id, uid, generation: 0 }),
    async findParent(sessionId) {
      const account = db.accounts.get(db.sessions.get(sessionId)?.uid);
      const { epoch, version } = db.families.get(account?.familyId) ?? {};
      return account && { sessionId, uid: account.uid, familyId: account.familyId, epoch, version };
    },
    async advance(id, generation) {
      const session = db.sessions.get(id);
      const isCurrent = session?.generation <= generation;
      if (isCurrent) session.generation = generation;
      return isCurrent;
    },
    end: async (id) => db.sessions.delete(id),
    endAll: async (uid, { except } = {}) =>
      db.sessions.deleteWhere((session) => session.uid === uid && session.id !== except),
  };

  const devices = {
    save: async (device) => db.devices.set(`${device.parentUid}:${device.id}`, device),
    remove: async (parentUid, id) => db.devices.delete(`${parentUid}:${id}`),
    forgetToken: async (token) => db.devices.deleteWhere((device) => device.pushToken === token),
    listReachable: async (familyId) =>
      db.devices
        .where(({ pushToken, sessionId }) => pushToken && db.sessions.has(sessionId))
        .filter(({ parentUid }) => db.accounts.get(parentUid).familyId === familyId)
        .map(({ pushToken, platform }) => ({ pushToken, platform })),
  };

  return { accounts, sessions, devices };
}
