import { addDays, later } from "./days.js";

// A device celebrates each approval and trophy once. `since` is where the news stood when the device
// first loaded the family, and `seen` lists the ids it has celebrated.

const FRESH_DAYS = 14;

export function latestNewsIn({ runs, trophies }) {
  return [
    ...[...runs.values()].map((run) => run.decidedAt ?? ""),
    ...[...trophies.values()].map((trophy) => trophy.earnedAt),
  ].reduce(later, "");
}

/** A test for the approvals that are news, or were until they were seen. */
export function freshApprovals({ childId, since, today }) {
  const from = later(since, addDays(today, -FRESH_DAYS));
  return (run) => run.childId === childId && run.status === "approved" && run.decidedAt > from;
}

export function unseenCoins(approvals, seen) {
  return approvals
    .filter((run) => !seen.includes(run.id))
    .reduce((sum, run) => sum + run.coinsAwarded, 0);
}

/** The smallest first, so that two won at once build up. */
export function unseenTrophy(trophies, { since, seen }) {
  return trophies
    .filter((trophy) => trophy.earnedAt > since && !seen.includes(trophy.id))
    .sort((a, b) => a.threshold - b.threshold)[0];
}
