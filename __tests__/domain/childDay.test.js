import { describe, expect, test } from "@jest/globals";

import { buildAgenda } from "../../domain/agenda.js";
import { arrangeDay, comingNext, moodOf } from "../../domain/childDay.js";
import { canOpenChecklist, secondLookOf, stateOfStep } from "../../domain/steps.js";
import { avasFamily, FRI, MON, THU, TUE, WED } from "../../test/avasFamily.js";

function lookAt(family, child) {
  const timeline = family.timeline(child);
  const { today } = timeline;
  const agenda = buildAgenda(timeline, family.tables());
  const { lead } = arrangeDay(agenda, { today, now: family.now(), timeZone: family.timeZone });
  return {
    lead: lead && `${lead.routine.title}: ${lead.status}`,
    mood: moodOf(agenda, timeline.dayAt(today)),
    next: comingNext(timeline)?.date,
  };
}

async function withBedtime() {
  const setting = await avasFamily();
  const bedtime = await setting.family.addRoutine(setting.ava, {
    title: "Bedtime",
    startTime: "19:30",
  });
  return { ...setting, bedtime };
}

describe("the routine that leads", () => {
  test.each([
    ["05:00", "Morning: later"],
    ["06:45", "Morning: todo"],
    ["17:00", "Morning: todo"],
    ["19:10", "Bedtime: todo"],
    ["23:00", "Bedtime: todo"],
  ])("at %s is %s", async (time, lead) => {
    const { family, ava } = await withBedtime();
    family.setClock(MON, time);
    expect(lookAt(family, ava).lead).toBe(lead);
  });

  test("is the one just worked on, but not one dropped hours ago", async () => {
    const { family, ava, morning, bedtime } = await withBedtime();
    family.setClock(MON, "07:10");
    await family.tick(morning, ava);
    expect(lookAt(family, ava).lead).toBe("Morning: ready");

    family.setClock(MON, "18:00");
    await family.tick(bedtime, ava, MON, bedtime.steps.slice(0, 1));
    expect(lookAt(family, ava).lead).toBe("Bedtime: in_progress");
  });

  test("is this morning's before last night's that was sent back", async () => {
    const { family, ava, morning, bedtime } = await withBedtime();
    family.setClock(MON, "20:00");
    await family.finish(bedtime, ava);
    await family.reject(bedtime, ava);
    family.setClock(TUE, "07:05");
    expect(lookAt(family, ava).lead).toBe("Morning: todo");

    await family.finish(morning, ava);
    expect(lookAt(family, ava).lead).toBe("Bedtime: sent_back");
  });
});

test("a day with nothing left says why, and what comes next past any days off", async () => {
  const { family, ava, morning } = await avasFamily({ routine: { days: [1, 3, 5] } });
  await family.addDayOff(ava, WED);
  family.setClock(MON);
  await family.finish(morning, ava);
  expect(lookAt(family, ava)).toEqual({ mood: "allDone", next: FRI });
  family.setClock(TUE);
  expect(lookAt(family, ava)).toEqual({ mood: "free", next: FRI });
  family.setClock(WED);
  expect(lookAt(family, ava)).toEqual({ mood: "dayOff", next: FRI });
});

test("an address opens only today's or yesterday's checklist", async () => {
  const { ava, morning } = await avasFamily();
  const opens = (date) => canOpenChecklist({ routine: morning, childId: ava.id, date, today: WED });
  expect([MON, TUE, WED, THU, "soon"].filter(opens)).toEqual([TUE, WED]);
});

test("a step sent back twice wants a second look each time", async () => {
  const { family, ava, morning } = await avasFamily();
  const [step] = morning.steps;
  async function sendBack() {
    await family.finish(morning, ava);
    await family.reject(morning, ava, family.today(), { stepIds: [step.id] });
    return family.getRun(morning, ava);
  }

  const run = await sendBack();
  const looks = [secondLookOf(run, step.id)];
  expect(stateOfStep(step, run, [])).toBe("redo");
  expect(stateOfStep(step, run, looks)).toBe("done");
  expect(stateOfStep(step, await sendBack(), looks)).toBe("redo");
});
