// The upsert leaves the coin columns alone: only the ledger's increments move them.
export const children = {
  select: `
    SELECT id, family_id, name, avatar, color, current_streak, best_streak, streak_mark,
      one_step_mode, read_aloud, saving_for_reward_id, picture_secret, position, created_at,
      coin_balance, held_coins
    FROM children WHERE family_id = $1`,
  upsert: `
    INSERT INTO children (family_id, version, id, name, avatar, color, current_streak,
      best_streak, streak_mark, one_step_mode, read_aloud, saving_for_reward_id, picture_secret,
      position, created_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, name = $4, avatar = $5, color = $6,
      current_streak = $7, best_streak = $8, streak_mark = $9, one_step_mode = $10,
      read_aloud = $11, saving_for_reward_id = $12, picture_secret = $13, position = $14,
      created_at = $15`,
  values: (child) => [
    child.id,
    child.name,
    child.avatar,
    child.color,
    child.currentStreak,
    child.bestStreak,
    JSON.stringify(child.streakMark),
    child.oneStepMode,
    child.readAloud,
    child.savingForRewardId,
    child.pictureSecret,
    child.position,
    child.createdAt,
  ],
  remove: "DELETE FROM children WHERE family_id = $1 AND id = $2",
};

export const trophies = {
  select: `
    SELECT id, child_id, threshold, earned_at
    FROM trophies WHERE family_id = $1`,
  upsert: `
    INSERT INTO trophies (family_id, version, id, child_id, threshold, earned_at)
    VALUES ($1, $2, $3, $4, $5, $6)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, child_id = $4, threshold = $5,
      earned_at = $6`,
  values: (trophy) => [trophy.id, trophy.childId, trophy.threshold, trophy.earnedAt],
};

export const history = {
  select: `
    SELECT id, child_id, month, packed
    FROM history WHERE family_id = $1`,
  upsert: `
    INSERT INTO history (family_id, version, id, child_id, month, packed)
    VALUES ($1, $2, $3, $4, $5, $6)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, child_id = $4, month = $5,
      packed = $6`,
  values: (record) => [record.id, record.childId, record.month, JSON.stringify(record.packed)],
};
