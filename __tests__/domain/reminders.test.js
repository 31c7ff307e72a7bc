import { expect, test } from "@jest/globals";

import { planReminders } from "../../domain/reminders.js";
import { createMemoryFamily } from "../../test/memoryFamily.js";

async function familyWithReminder(reminderTime = "18:00", fields) {
  const family = createMemoryFamily(fields);
  const ava = await family.addChild();
  const routine = await family.addRoutine(ava, { reminderTime });
  return { family, ava, routine };
}

const plan = ({ tables, now }) => planReminders(tables(), now());
const times = (family) => plan(family).map(({ at }) => at.slice(0, 16));
const whoIsDue = ({ due }) =>
  due.map(({ routine, children }) => [routine.title, ...children.map(({ name }) => name)]);

test("06:45 in Berlin stays 06:45 on the wall clock as the clocks go forward", async () => {
  const { family } = await familyWithReminder("06:45", { timeZone: "Europe/Berlin" });
  family.setClock("2027-03-27", "05:00");

  expect(times(family).slice(0, 2)).toEqual(["2027-03-27T05:45", "2027-03-28T04:45"]);
});

test.each(["2027-03-28", "2027-10-31"])(
  "02:30 rings once on %s, when Berlin skips or repeats that time",
  async (day) => {
    const { family } = await familyWithReminder("02:30", { timeZone: "Europe/Berlin" });
    family.setClock(day, "00:00");

    expect(times(family).filter((time) => time.startsWith(day))).toHaveLength(1);
  },
);

test("a Monday routine rings on the family's Mondays, whatever the day is in UTC", async () => {
  const { family, routine } = await familyWithReminder("20:30", { timeZone: "America/New_York" });
  await family.run("routine.save", { id: routine.id, days: [1] });

  expect(times(family).slice(0, 2)).toEqual(["2027-01-05T01:30", "2027-01-12T01:30"]);
  expect(plan(family)).toHaveLength(64);
});

test("submitted at 17:00, the 18:00 reminder is silent and the next one still rings", async () => {
  const { family, ava, routine } = await familyWithReminder();
  family.setClock("2027-01-04", "17:00");
  await family.tick(routine, ava);
  expect(times(family)[0]).toBe("2027-01-04T18:00");

  await family.finish(routine, ava);
  expect(times(family)[0]).toBe("2027-01-05T18:00");
});

test("a routine that is sent back rings after all", async () => {
  const { family, ava, routine } = await familyWithReminder();
  await family.finish(routine, ava);
  await family.reject(routine, ava);

  expect(times(family)[0]).toBe("2027-01-04T18:00");
});

test("a time that has passed today is left out", async () => {
  const { family } = await familyWithReminder();
  family.setClock("2027-01-04", "18:00");

  expect(times(family)[0]).toBe("2027-01-05T18:00");
});

test("routines that share a time share a reminder, which names who has yet to do each", async () => {
  const { family, ava } = await familyWithReminder();
  const leo = await family.addChild({ name: "Leo" });
  const tidy = await family.addRoutine([ava, leo], { title: "Tidy", reminderTime: "18:00" });
  await family.addRoutine(leo, { title: "Homework", reminderTime: "09:00" });
  await family.addRoutine(leo, { title: "No reminder" });
  await family.complete(tidy, ava);

  const [first, second, , fourth] = plan(family).map(whoIsDue);
  expect(first).toEqual([["Homework", "Leo"]]);
  expect(second.map(String)).toEqual(["Morning,Ava", "Tidy,Leo"]);
  expect(fourth.map(String)).toEqual(["Morning,Ava", "Tidy,Ava,Leo"]);
});

test("days off are silent, but not for a sibling or for another routine", async () => {
  const { family, ava, routine } = await familyWithReminder();
  const leo = await family.addChild({ name: "Leo" });
  await family.addRoutine([ava, leo], { title: "Tidy", reminderTime: "18:00" });
  await family.addDayOff(ava, "2027-01-04");
  await family.addDayOff(ava, "2027-01-05", { routineId: routine.id });

  const [monday, tuesday] = plan(family).map(whoIsDue);
  expect(monday).toEqual([["Tidy", "Leo"]]);
  expect(tuesday).toEqual([["Tidy", "Ava", "Leo"]]);
});

test("the plan is the soonest 63, and a last one with nothing due", async () => {
  const { family, ava } = await familyWithReminder();
  await family.addRoutine(ava, { reminderTime: "07:00" });

  expect(plan(family).map(({ due }) => due.length)).toEqual([...Array(63).fill(1), 0]);
  expect(times(family)).toEqual([...new Set(times(family))].sort());
  expect(times(family).at(-1)).toBe("2027-02-04T18:00");
});

test.each([
  ["switching the routine off", "routine.save", "routine", { active: false }],
  ["clearing its reminder", "routine.save", "routine", { reminderTime: null }],
  ["deleting the routine", "routine.delete", "routine", {}],
  ["deleting the child", "child.delete", "ava", {}],
])("%s leaves no reminder", async (change, command, subject, fields) => {
  const { family, ...records } = await familyWithReminder();
  await family.run(command, { id: records[subject].id, ...fields });

  expect(plan(family)).toEqual([]);
});
