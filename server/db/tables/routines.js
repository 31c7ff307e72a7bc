export const routines = {
  select: `
    SELECT id, family_id, title, icon, child_ids, coin_value, days, start_time, reminder_time,
      steps, active, revision, periods, position, created_at, archived_at
    FROM routines WHERE family_id = $1`,
  upsert: `
    INSERT INTO routines (family_id, version, id, title, icon, child_ids, coin_value, days,
      start_time, reminder_time, steps, active, revision, periods, position, created_at,
      archived_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, title = $4, icon = $5,
      child_ids = $6, coin_value = $7, days = $8, start_time = $9, reminder_time = $10,
      steps = $11, active = $12, revision = $13, periods = $14, position = $15,
      created_at = $16, archived_at = $17`,
  values: (routine) => [
    routine.id,
    routine.title,
    routine.icon,
    routine.childIds,
    routine.coinValue,
    routine.days,
    routine.startTime,
    routine.reminderTime,
    JSON.stringify(routine.steps),
    routine.active,
    routine.revision,
    JSON.stringify(routine.periods),
    routine.position,
    routine.createdAt,
    routine.archivedAt,
  ],
};

export const runs = {
  select: `
    SELECT id, routine_id, child_id, date, ticks, checked_step_ids, status, round, coin_value,
      coins_awarded, started_at, submitted_at, finish_minute, decided_at, decided_by, note,
      redo_step_ids, sent_back_until, updated_at
    FROM runs WHERE family_id = $1`,
  upsert: `
    INSERT INTO runs (family_id, version, id, routine_id, child_id, date, ticks,
      checked_step_ids, status, round, coin_value, coins_awarded, started_at, submitted_at,
      finish_minute, decided_at, decided_by, note, redo_step_ids, sent_back_until, updated_at)
    VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11, $12, $13, $14, $15, $16, $17, $18,
      $19, $20, $21)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, routine_id = $4, child_id = $5,
      date = $6, ticks = $7, checked_step_ids = $8, status = $9, round = $10, coin_value = $11,
      coins_awarded = $12, started_at = $13, submitted_at = $14, finish_minute = $15,
      decided_at = $16, decided_by = $17, note = $18, redo_step_ids = $19,
      sent_back_until = $20, updated_at = $21`,
  values: (run) => [
    run.id,
    run.routineId,
    run.childId,
    run.date,
    JSON.stringify(run.ticks),
    run.checkedStepIds,
    run.status,
    run.round,
    run.coinValue,
    run.coinsAwarded,
    run.startedAt,
    run.submittedAt,
    run.finishMinute,
    run.decidedAt,
    run.decidedBy,
    run.note,
    run.redoStepIds,
    run.sentBackUntil,
    run.updatedAt,
  ],
};

export const daysOff = {
  select: `
    SELECT id, child_id, first_day AS "from", last_day AS "to", routine_id
    FROM days_off WHERE family_id = $1`,
  upsert: `
    INSERT INTO days_off (family_id, version, id, child_id, first_day, last_day, routine_id)
    VALUES ($1, $2, $3, $4, $5, $6, $7)
    ON CONFLICT (family_id, id) DO UPDATE SET version = $2, child_id = $4, first_day = $5,
      last_day = $6, routine_id = $7`,
  values: (dayOff) => [dayOff.id, dayOff.childId, dayOff.from, dayOff.to, dayOff.routineId],
  remove: "DELETE FROM days_off WHERE family_id = $1 AND id = $2",
};
