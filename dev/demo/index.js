import { addDays, dayOf } from "../../domain/days.js";
import { seededRandom } from "../../domain/random.js";
import { isDue } from "../../domain/schedule.js";
import { createServerFamily } from "../../test/serverFamily.js";
import { addDemoDiary } from "./diary.js";
import { liveDays } from "./everydayLife.js";
import { CHILDREN, REWARDS, ROUTINES } from "./household.js";
import { addDemoPuzzles } from "./puzzles.js";

const DAYS_OF_HISTORY = 122;

/**
 * Two children, four months of history, and something to tick and to approve, all made through the
 * real commands. Resolves to the family's actions, with its records by name.
 */
export async function createDemoFamily(server, { timeZone = "UTC", ...login } = {}) {
  const today = dayOf(server.clock.now(), timeZone);
  const daysAgo = (count) => addDays(today, -count);
  const family = await createServerFamily(server, {
    ...login,
    timeZone,
    name: "Demo family",
    createdAt: `${daysAgo(DAYS_OF_HISTORY + 1)}T00:00:00.000Z`,
  });

  const cast = await family.rehearse(async (past) => {
    past.setClock(daysAgo(DAYS_OF_HISTORY), "06:00");
    const household = await moveIn(past);
    await liveFourMonths(past, household, daysAgo);
    await liveYesterday(past, household, daysAgo(1));
    return household;
  });
  const demo = { ...family, ...cast };
  await beginToday(demo);
  return { ...demo, ...(await addDemoPuzzles(demo)), ...(await addDemoDiary(demo)) };
}

async function moveIn(past) {
  const ava = await past.addChild(CHILDREN[0]);
  const leo = await past.addChild(CHILDREN[1]);
  const rewards = [];
  for (const reward of REWARDS) rewards.push(await past.addReward(reward));
  return {
    ava,
    leo,
    rewards,
    morning: await past.addRoutine([ava, leo], ROUTINES.morning),
    pet: await past.addRoutine(ava, ROUTINES.pet),
    homework: await past.addRoutine(leo, ROUTINES.homework),
    bedtime: await past.addRoutine([ava, leo], ROUTINES.bedtime),
  };
}

async function liveFourMonths(past, { ava, leo }, daysAgo) {
  for (const child of [ava, leo]) await past.addDayOff(child, daysAgo(45), { to: daysAgo(41) });
  await past.addDayOff(leo, daysAgo(4));
  await liveDays(past, {
    from: daysAgo(DAYS_OF_HISTORY),
    to: daysAgo(2),
    random: seededRandom("demo"),
    isSureDay: (child, date) => date >= daysAgo(child.id === ava.id ? 5 : 8),
  });
}

async function liveYesterday(past, { ava, leo, morning, pet, homework, bedtime }, date) {
  past.setClock(date, "07:20");
  for (const child of [ava, leo]) await past.complete(morning, child, date);
  past.setClock(date, "16:50");
  await past.complete(pet, ava, date);
  if (isDue(homework, leo.id, date)) await past.complete(homework, leo, date);
  await past.giveCoins(ava, 20, "Helped carry the shopping");

  past.setClock(date, "19:33");
  await past.tick(bedtime, leo, date);
  past.setClock(date, "19:51");
  await past.complete(bedtime, ava, date);
  await past.run("run.submit", past.keyOf(bedtime, leo, date));
}

async function beginToday(demo) {
  const { ava, leo, morning, pet, rewards } = demo;
  await demo.tick(morning, ava, demo.today(), morning.steps.slice(0, 3));
  await demo.complete(morning, leo);
  await demo.finish(pet, ava);
  await demo.buy(ava, rewards[2]);
  await demo.run("child.choose", { childId: ava.id, savingForRewardId: rewards.at(-1).id });
}
