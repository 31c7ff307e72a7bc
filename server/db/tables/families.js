export const families = {
  select: `
    SELECT id, name, owner_uid, parent_uids, parents, pin_hash, premium_until, time_zone,
      week_starts_on, key_version, key_check, created_at
    FROM families, LATERAL (
      SELECT array_agg(uid ORDER BY joined_at) AS parent_uids,
        json_agg(json_build_object('uid', uid, 'email', email) ORDER BY joined_at) AS parents
      FROM accounts WHERE family_id = families.id
    ) AS members
    WHERE id = $1`,
  upsert: `
    UPDATE families SET version = $2, name = $3, pin_hash = $4, premium_until = $5,
      time_zone = $6, week_starts_on = $7, key_version = $8, key_check = $9
    WHERE id = $1`,
  values: (family) => [
    family.name,
    family.pinHash,
    family.premiumUntil,
    family.timeZone,
    family.weekStartsOn,
    family.keyVersion,
    family.keyCheck,
  ],
};
