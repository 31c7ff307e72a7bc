import { daysBetween, eachDay, MINUTE_MS, minutesOf } from "../../domain/days.js";
import { covers } from "../../domain/daysOff.js";
import { pickOne } from "../../domain/random.js";
import { isDue } from "../../domain/schedule.js";

/**
 * Lives a memory family's days from `from` to `to`: routines are mostly done, a little more often
 * and a little sooner as time goes on, and savings get spent. `isSureDay(child, date)` names days
 * on which nothing is missed.
 */
export async function liveDays(family, { from, to, random, isSureDay = () => false }) {
  const routines = await family.list("routines");
  const rewards = await family.list("rewards");
  const daysOff = await family.list("daysOff");

  for (const date of eachDay(from, to)) {
    const practice = daysBetween(from, date) / daysBetween(from, to);
    for (const child of await family.list("children")) {
      const isOff = daysOff.some((off) => off.childId === child.id && covers(off, date));
      if (isOff) continue;
      for (const routine of routines.filter((one) => isDue(one, child.id, date))) {
        const isDone = isSureDay(child, date) || random() < 0.8 + 0.14 * practice;
        const which = [routine, child, date];
        if (isDone) await doRoutine(family, which, Math.round(32 - 16 * practice + 8 * random()));
        else if (random() < 0.7) await leaveUnfinished(family, which, random);
      }
      if (child.coinBalance > 40 && random() < 0.25) {
        const affordable = rewards.filter((reward) => reward.price <= child.coinBalance);
        await treat(family, child, date, pickOne(random, affordable.slice(-3)));
      }
    }
  }
}

async function doRoutine(family, which, minutesTaken) {
  const [routine, , date] = which;
  family.setClock(date, routine.startTime);
  await family.tick(...which);
  family.setClock(date, timeAfter(routine.startTime, minutesTaken));
  await family.run("run.submit", family.keyOf(...which));
  await family.approve(...which);
}

async function leaveUnfinished(family, [routine, child, date], random) {
  const skipped = random() < 0.75 ? routine.steps.at(-2) : pickOne(random, routine.steps);
  const ticked = routine.steps.filter((step) => step !== skipped);
  family.setClock(date, routine.startTime);
  await family.tick(routine, child, date, ticked);
}

async function treat(family, child, date, reward) {
  family.setClock(date, "20:30");
  await family.run("purchase.fulfil", { purchaseId: await family.buy(child, reward) });
}

function timeAfter(time, minutes) {
  return new Date((minutesOf(time) + minutes) * MINUTE_MS).toISOString().slice(11, 16);
}
