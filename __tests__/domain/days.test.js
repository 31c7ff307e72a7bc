import { expect, test } from "@jest/globals";

import { buildAgenda } from "../../domain/agenda.js";
import { addDays, dayOf, eachDay, minutesInto, weekStartOf } from "../../domain/days.js";
import { avasFamily, MON, SUN, TUE } from "../../test/avasFamily.js";

test("day arithmetic follows the calendar through leap days and year ends", () => {
  expect(eachDay("2028-02-28", "2028-03-01")).toEqual(["2028-02-28", "2028-02-29", "2028-03-01"]);
  expect(addDays("2027-01-01", -1)).toBe("2026-12-31");
  expect(eachDay(TUE, MON)).toEqual([]);
  expect([weekStartOf(SUN, 0), weekStartOf(SUN, 1)]).toEqual([SUN, MON]);
});

test("minutes follow the wall clock on a day when the clocks change", () => {
  expect(minutesInto("2027-03-28", "2027-03-28T04:45:00Z", "Europe/Berlin")).toBe(6 * 60 + 45);
});

test("today is the family's, wherever the device is", () => {
  expect(dayOf("2027-01-06T18:00:00Z", "Europe/London")).toBe("2027-01-06");
  expect(dayOf("2027-01-06T18:00:00Z", "Asia/Tokyo")).toBe("2027-01-07");
});

test("a Monday routine shows on Monday evening in New York, when it is Tuesday in UTC", async () => {
  const { family, ava, morning } = await avasFamily({
    timeZone: "America/New_York",
    routine: { days: [1] },
  });
  family.setClock(MON, "20:30");
  expect(family.now()).toBe("2027-01-05T01:30:00.000Z");
  await family.finish(morning, ava);

  expect(buildAgenda(family.timeline(ava), family.tables())).toMatchObject([
    { status: "submitted", run: { date: MON } },
  ]);
});

test("three days in Sydney are three days, though the clocks change", async () => {
  const { family, ava, completeOn, trophies } = await avasFamily({
    timeZone: "Australia/Sydney",
    createdAt: "2026-10-02T15:00:00.000Z",
  });
  await completeOn("2026-10-03", "2026-10-04", "2026-10-05");
  expect(family.streak(ava).current).toBe(3);
  expect(await trophies()).toEqual([3]);
});

test("a run finished just after midnight belongs to the day it was begun", async () => {
  const { family, ava, morning } = await avasFamily();
  family.setClock(MON, "23:58");
  await family.tick(morning, ava, MON, morning.steps.slice(0, 2));
  family.setClock(TUE, "00:03");
  await family.tick(morning, ava, MON, morning.steps.slice(2));
  await family.run("run.submit", family.keyOf(morning, ava, MON));

  expect(await family.list("runs")).toMatchObject([
    { date: MON, status: "submitted", finishMinute: 24 * 60 + 3 },
  ]);
});
