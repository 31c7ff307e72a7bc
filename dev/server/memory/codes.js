export function memoryCodes(db) {
  const codes = {
    async add(code) {
      const isNew = !db.codes.has(`${code.kind}:${code.key}`);
      if (isNew) await codes.replace(code);
      return isNew;
    },
    replace: async (code) => db.codes.set(`${code.kind}:${code.key}`, code),
    find: async (kind, key) => db.codes.get(`${kind}:${key}`),
    async take(kind, key, now) {
      const code = db.codes.get(`${kind}:${key}`);
      db.codes.delete(`${kind}:${key}`);
      return code?.expiresAt > now ? code : undefined;
    },
    removeAll: async (kind, familyId) =>
      db.codes.deleteWhere((code) => code.kind === kind && code.familyId === familyId),
  };

  const attempts = {
    async add({ key, max, now, expiresAt }) {
      const old = db.attempts.get(key);
      const count = old?.expiresAt > now ? old.count + 1 : 1;
      const attempt = { count, expiresAt: count > max ? old.expiresAt : expiresAt };
      db.attempts.set(key, attempt);
      return attempt;
    },
    clear: async (key) => db.attempts.delete(key),
  };

  return { codes, attempts };
}
