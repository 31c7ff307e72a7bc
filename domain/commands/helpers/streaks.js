import { eachMonth, earlier } from "../../days.js";
import { historyIdOf } from "../../history.js";
import { countStreak, markBefore, TROPHY_THRESHOLDS, trophyIdOf } from "../../streaks.js";
import { buildTimeline } from "../../timeline.js";

/** Counts a child's streak again after a change to `changedDay` or later, and awards trophies. */
export async function refreshStreak(tx, childId, changedDay, { today, issuedAt }) {
  const child = await tx.get("children", childId);
  const savedMark = markBefore(child.streakMark, earlier(changedDay, today));
  const timeline = buildTimeline({
    childId,
    today,
    routines: await tx.list("routines"),
    daysOff: await tx.list("daysOff", childId),
    history: await historySince(tx, childId, savedMark, today),
  });
  const { current, best, mark } = countStreak(timeline, savedMark);
  await tx.put("children", {
    ...child,
    currentStreak: current,
    bestStreak: best,
    streakMark: mark,
  });

  const reached = TROPHY_THRESHOLDS.filter((days) => child.bestStreak < days && days <= best);
  for (const threshold of reached) {
    const id = trophyIdOf(childId, threshold);
    if (await tx.get("trophies", id)) continue;
    await tx.put("trophies", { id, childId, threshold, earnedAt: issuedAt });
  }
}

async function historySince(tx, childId, mark, today) {
  if (!mark) return tx.list("history", childId);
  const records = [];
  for (const month of eachMonth(mark.day, today)) {
    records.push(await tx.get("history", historyIdOf(childId, month)));
  }
  return records.filter(Boolean);
}
