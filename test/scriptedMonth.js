import { dayNumberOf, eachDay } from "../domain/days.js";
import { createServerFamily } from "./serverFamily.js";

export const SCRIPT_START = "2026-11-24T00:00:00.000Z";

const DAYS_OFF = [24, 25, 26];
const NOTHING_DONE = [12];
const TOYS_LEFT = [4, 15, 18, 22];
const BEDTIME_WAITS = [30];

/**
 * Ava's December 2026, worked out on paper. Morning pays 5 and Bedtime 3, every day.
 *   28 days count, as three are off: 56 routines, of which one waits, so 55 are counted.
 *   Morning is done 27 of 28 times and Bedtime 22 of 27: 49 of 55 is 89%, for 201 coins.
 *   She spends 8 on the 6th, 8 on the 20th and 4 on the 21st, and is given 10 on the 25th.
 * Before it comes a week of Mornings only (7 of 14), and after it six complete days.
 */
export async function playScriptedMonth(family) {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  const bedtime = await family.addRoutine(ava, {
    title: "Bedtime",
    icon: "🌙",
    coinValue: 3,
    startTime: "19:00",
    steps: [
      ["Have a bath", "🛁"],
      ["Tidy my toys", "🧸"],
    ],
  });
  const movie = await family.addReward();
  const puzzle = await family.addPuzzle({ title: "The beach" });
  await family.addDayOff(ava, "2026-12-24", { to: "2026-12-26" });

  const buy = async (decision) =>
    family.run(decision, { purchaseId: await family.buy(ava, movie) });
  const extras = {
    6: () => buy("purchase.fulfil"),
    13: () => buy("purchase.decline"),
    20: () => buy("purchase.fulfil"),
    21: () => family.unlock(ava, puzzle),
    25: () => family.giveCoins(ava, 10, "Present from Gran"),
  };

  for (const date of eachDay("2026-11-24", "2027-01-06")) {
    const day = date.startsWith("2026-12") ? dayNumberOf(date) : null;
    family.setClock(date, "07:25");
    await extras[day]?.();
    if ([...DAYS_OFF, ...NOTHING_DONE].includes(day)) continue;
    await family.complete(morning, ava);
    if (date.startsWith("2026-11")) continue;

    family.setClock(date, "19:40");
    if (TOYS_LEFT.includes(day)) await family.tick(bedtime, ava, date, [bedtime.steps[0]]);
    else if (BEDTIME_WAITS.includes(day)) await family.finish(bedtime, ava);
    else await family.complete(bedtime, ava);
  }
  return { ava, morning, bedtime, puzzle };
}

export async function createScriptedFamily(server, { premium }) {
  const family = await createServerFamily(server, { premium, createdAt: SCRIPT_START });
  return { ...family, ...(await family.rehearse(playScriptedMonth)) };
}
