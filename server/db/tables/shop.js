export const rewards = {
  select: `
    SELECT id, family_id, title, price, emoji, active, position, created_at, archived_at
    FROM rewards WHERE family_id = $1`,
  upsert: `
    INSERT INTO rewards (family_id, version, id, title, price, emoji, active, position,
      created_at, archived_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, title = $4, price = $5, emoji = $6,
      active = $7, position = $8, created_at = $9, archived_at = $10`,
  values: (reward) => [
    reward.id,
    reward.title,
    reward.price,
    reward.emoji,
    reward.active,
    reward.position,
    reward.createdAt,
    reward.archivedAt,
  ],
};

export const purchases = {
  select: `
    SELECT id, child_id, reward_id, puzzle_id, title, emoji, price, status, date, created_at,
      decided_at, updated_at
    FROM purchases WHERE family_id = $1`,
  upsert: `
    INSERT INTO purchases (family_id, version, id, child_id, reward_id, puzzle_id, title, emoji,
      price, status, date, created_at, decided_at, updated_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, child_id = $4, reward_id = $5,
      puzzle_id = $6, title = $7, emoji = $8, price = $9, status = $10, date = $11,
      created_at = $12, decided_at = $13, updated_at = $14`,
  values: (purchase) => [
    purchase.id,
    purchase.childId,
    purchase.rewardId,
    purchase.puzzleId,
    purchase.title,
    purchase.emoji,
    purchase.price,
    purchase.status,
    purchase.date,
    purchase.createdAt,
    purchase.decidedAt,
    purchase.updatedAt,
  ],
};

export const puzzles = {
  select: `
    SELECT id, family_id, title, image_path, pieces, price, unlocked_by, position, created_at,
      archived_at
    FROM puzzles WHERE family_id = $1`,
  upsert: `
    INSERT INTO puzzles (family_id, version, id, title, image_path, pieces, price, unlocked_by,
      position, created_at, archived_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, title = $4, image_path = $5,
      pieces = $6, price = $7, unlocked_by = $8, position = $9, created_at = $10,
      archived_at = $11`,
  values: (puzzle) => [
    puzzle.id,
    puzzle.title,
    puzzle.imagePath,
    puzzle.pieces,
    puzzle.price,
    puzzle.unlockedBy,
    puzzle.position,
    puzzle.createdAt,
    puzzle.archivedAt,
  ],
};

export const puzzleProgress = {
  select: `
    SELECT id, child_id, puzzle_id, round, placed_pieces, completed_at
    FROM puzzle_progress WHERE family_id = $1`,
  upsert: `
    INSERT INTO puzzle_progress (family_id, version, id, child_id, puzzle_id, round,
      placed_pieces, completed_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, child_id = $4, puzzle_id = $5,
      round = $6, placed_pieces = $7, completed_at = $8`,
  values: (progress) => [
    progress.id,
    progress.childId,
    progress.puzzleId,
    progress.round,
    progress.placedPieces,
    progress.completedAt,
  ],
};
