import { randomUUID } from "node:crypto";
import { addDays } from "../domain/days.js";

const AWKWARD_TEXT = 'Зубы, "bed"/🛏 {NULL} \\ \'); --';

/** Lives three more days of a `newFamily`, after which every synced table has a record. */
export async function fillEveryTable(server, { run, child, routine, today, runId }) {
  const childId = child.id;
  const [rewardId, puzzleId] = [randomUUID(), randomUUID()];
  const sealed = { keyVersion: 1, ciphertext: "c2VhbGVk", nonce: "bm9uY2U=" };

  await run("child.save", { id: childId, pictureSecret: ["🐸", "🍓", "🚀"], readAloud: true });
  for (const step of routine.steps) await run("run.tick", { ...today, stepId: step.id });
  await run("run.submit", today);
  await run("run.reject", { runId, round: 0, note: AWKWARD_TEXT, stepIds: [routine.steps[0].id] });
  await run("run.submit", today);
  for (const offset of [1, 2, 3]) {
    server.passDays(1);
    await run("run.markDone", { ...today, date: addDays(today.date, offset) });
  }

  await run("coins.adjust", { childId, amount: 3, reason: AWKWARD_TEXT });
  await run("reward.save", {
    id: rewardId,
    title: AWKWARD_TEXT,
    price: 8,
    emoji: "🎬",
    active: true,
  });
  await run("purchase.create", { childId, rewardId, price: 8 });
  await run("child.choose", { childId, savingForRewardId: rewardId });
  await run("puzzle.save", { id: puzzleId, pieces: 9, price: 4 });
  await run("puzzle.unlock", { puzzleId, childId, price: 4 });
  await run("puzzle.place", { puzzleId, childId, piece: 4 });
  await run("dayOff.save", {
    id: randomUUID(),
    childId,
    from: "2027-03-27",
    to: "2027-03-28",
    routineId: routine.id,
  });
  await run("entry.save", {
    id: randomUUID(),
    authorType: "child",
    childId,
    date: today.date,
    ...sealed,
  });
  await run("keyEnvelope.save", { deviceId: randomUUID(), keyVersion: 1, wrappedKey: "a2V5" });
  await run("family.startKey", { keyVersion: 2, keyCheck: "Y2hlY2s=" });
  await run("routine.save", { id: routine.id, reminderTime: "06:45", days: [1, 3, 5] });
  return { puzzleId };
}
