export const entries = {
  select: `
    SELECT id, family_id, author_type, child_id, date, ciphertext, nonce, key_version,
      created_at
    FROM entries WHERE family_id = $1`,
  upsert: `
    INSERT INTO entries (family_id, version, id, author_type, child_id, date, ciphertext, nonce,
      key_version, created_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, author_type = $4, child_id = $5,
      date = $6, ciphertext = $7, nonce = $8, key_version = $9, created_at = $10`,
  values: (entry) => [
    entry.id,
    entry.authorType,
    entry.childId,
    entry.date,
    entry.ciphertext,
    entry.nonce,
    entry.keyVersion,
    entry.createdAt,
  ],
  remove: "DELETE FROM entries WHERE family_id = $1 AND id = $2",
};

export const keyEnvelopes = {
  select: `
    SELECT id, parent_uid, device_id, key_version, wrapped_key
    FROM key_envelopes WHERE family_id = $1`,
  upsert: `
    INSERT INTO key_envelopes (family_id, version, id, parent_uid, device_id, key_version,
      wrapped_key)
    VALUES ($1, $2, $3, $4, $5, $6, $7)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, parent_uid = $4, device_id = $5,
      key_version = $6, wrapped_key = $7`,
  values: (envelope) => [
    envelope.id,
    envelope.parentUid,
    envelope.deviceId,
    envelope.keyVersion,
    envelope.wrappedKey,
  ],
  remove: "DELETE FROM key_envelopes WHERE family_id = $1 AND id = $2",
};
