import { HOUR_MS } from "./days.js";

/** Tables whose records name a child, and go when that child is deleted. */
export const CHILD_TABLES = [
  "runs",
  "purchases",
  "puzzleProgress",
  "trophies",
  "entries",
  "daysOff",
  "history",
];

export const TABLES = [
  "families",
  "children",
  "routines",
  "rewards",
  "puzzles",
  "keyEnvelopes",
  ...CHILD_TABLES,
];

/** After this long a device knows a settled run or purchase only from `history`. */
export const WHOLE_RECORD_DAYS = 35;

export const WAITING_STATUS = { runs: "submitted", purchases: "pending" };

export function isKeptOnDevice(table, record, now) {
  if (!WAITING_STATUS[table] || record.status === WAITING_STATUS[table]) return true;
  return Date.parse(now) - Date.parse(record.updatedAt) <= WHOLE_RECORD_DAYS * 24 * HOUR_MS;
}

export function recordsOfChild(table, childId) {
  return [...table.values()].filter((record) => record.childId === childId);
}

/** Children, routines, rewards or puzzles that are not deleted, oldest first. */
export function listed(records) {
  return [...records].filter(isListed).sort((a, b) => a.position - b.position);
}

export function isListed(record) {
  return Boolean(record) && !record.archivedAt;
}
