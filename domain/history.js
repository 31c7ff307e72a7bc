import { dayIn, dayNumberOf } from "./days.js";

// One record holds a child's month. Only this file knows how it is packed:
//   runs:  [day, routine, status, stepCount, coins, finishMinute, stepsLeft?, sentBackUntil?]
//   moves: [day, kind, amount, title, emoji, id]
// `routine` and `stepsLeft` are indexes into `ids`, so a month spells each id once.

const STATUSES = ["in_progress", "submitted", "approved"];
const MOVE_KINDS = ["reward", "puzzle", "adjustment", "declined"];

export function historyIdOf(childId, month) {
  return `${childId}:${month}`;
}

export function emptyHistory(childId, month) {
  const packed = { ids: [], runs: [], moves: [] };
  return { id: historyIdOf(childId, month), childId, month, packed };
}

export function mentionsRoutine(record, routineId) {
  return record.packed.ids.includes(routineId);
}

export function readRuns({ month, packed: { ids, runs } }) {
  return runs.map(([day, routine, status, stepCount, coins, finishMinute, left, until]) => ({
    date: dayIn(month, day),
    routineId: ids[routine],
    status: STATUSES[status],
    stepCount,
    coins,
    finishMinute,
    leftStepIds: left?.map((index) => ids[index]) ?? [],
    sentBackUntil: until ?? null,
  }));
}

/** Purchases and adjustments, in the order made. A purchase's amount is minus its price. */
export function readMoves({ month, packed }) {
  return packed.moves.map(([day, kind, amount, title, emoji, id]) => ({
    id,
    date: dayIn(month, day),
    kind: MOVE_KINDS[kind],
    amount,
    title,
    emoji,
  }));
}

/** What a move did to the balance: a declined purchase keeps its price, but was paid back. */
export function effectOf(move) {
  return move.kind === "declined" ? 0 : move.amount;
}

export function withRun(record, run) {
  const ids = [...new Set([...record.packed.ids, run.routineId, ...run.leftStepIds])];
  const day = dayNumberOf(run.date);
  const routine = ids.indexOf(run.routineId);
  const status = STATUSES.indexOf(run.status);
  const tuple = [day, routine, status, run.stepCount, run.coins, run.finishMinute];
  if (run.status === "in_progress") {
    tuple.push(
      run.leftStepIds.map((id) => ids.indexOf(id)),
      run.sentBackUntil,
    );
  }
  const runs = upsert(record.packed.runs, tuple, (old) => old[0] === day && old[1] === routine);
  return { ...record, packed: { ...record.packed, ids: withoutUnusedTail(ids, runs), runs } };
}

export function withMove(record, { id, date, kind, amount, title, emoji }) {
  const tuple = [dayNumberOf(date), MOVE_KINDS.indexOf(kind), amount, title, emoji, id];
  const moves = upsert(record.packed.moves, tuple, (old) => old.at(-1) === id);
  return { ...record, packed: { ...record.packed, moves } };
}

function upsert(tuples, tuple, isSame) {
  return tuples.some(isSame)
    ? tuples.map((old) => (isSame(old) ? tuple : old))
    : [...tuples, tuple];
}

// A run's steps are all "left" until it is finished; after that their ids need no room.
function withoutUnusedTail(ids, runs) {
  const lastUsed = runs.reduce((last, run) => Math.max(last, run[1], ...(run[6] ?? [])), 0);
  return ids.slice(0, lastUsed + 1);
}
