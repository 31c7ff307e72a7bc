import { beforeEach, expect, jest, test } from "@jest/globals";
import * as Notifications from "expo-notifications";

import { createNotifier } from "../../../notifications/notifier";
import { createPushService } from "../../../notifications/push";
import { addressOfReminder, remindersFor } from "../../../notifications/reminders";
import { system } from "../../../test/fakes/expoNotifications";
import { createMemoryFamily } from "../../../test/memoryFamily";

jest.mock("expo-notifications", () => jest.requireActual("../../../test/fakes/expoNotifications"));
jest.mock("expo", () => ({ isRunningInExpoGo: () => false }));

let family, ava, routine, notifier;

beforeEach(async () => {
  system.reset();
  family = createMemoryFamily();
  ava = await family.addChild();
  routine = await family.addRoutine(ava, { reminderTime: "18:00" });
  notifier = createNotifier();
});

function reminders(clockOffset = 0) {
  return remindersFor(family.tables(), { now: family.now(), clockOffset });
}

const pendingIds = () => [...system.pending.keys()].sort();
const plannedIds = () => reminders().map(({ id }) => id);

test("the phone gets a dated notification for each reminder, and the last asks to be opened", async () => {
  await notifier.setPending(reminders());

  const pending = [...system.pending.values()];
  expect(pending).toHaveLength(64);
  expect(pending[0]).toMatchObject({
    content: { title: "Time for Morning", body: "Ava can earn 5 coins." },
    trigger: { type: "date", date: Date.parse("2027-01-04T18:00Z"), channelId: "reminders" },
  });
  expect(pending[63].content.body).toMatch(/^Open Pennywren/);
});

test("a phone whose clock is ten minutes slow still rings at the right time", () => {
  expect(reminders(10 * 60_000)[0].at).toBe(Date.parse("2027-01-04T17:50Z"));
});

test("a submit reschedules only what changed, and loses nothing to the limit of 64", async () => {
  await notifier.setPending(reminders());
  await family.finish(routine, ava);
  system.scheduled = 0;
  await notifier.setPending(reminders());

  expect(pendingIds()).toEqual(plannedIds());
  expect(system.scheduled).toBe(2);
});

test("reminders left from before a restart are replaced", async () => {
  await notifier.setPending(reminders());
  await family.run("routine.save", { id: routine.id, reminderTime: "19:00" });
  await createNotifier().setPending(reminders());

  expect(pendingIds()).toEqual(plannedIds());
});

test("signing out while reminders are being scheduled leaves none", async () => {
  await Promise.all([notifier.setPending(reminders()), notifier.setPending([])]);

  expect(pendingIds()).toEqual([]);
});

test("a plan that failed part of the way is mended by the next", async () => {
  system.failAt = 10;
  await expect(notifier.setPending(reminders())).rejects.toThrow();
  await notifier.setPending(reminders());

  expect(pendingIds()).toEqual(plannedIds());
});

test.each([
  [{ status: "denied", granted: false, canAskAgain: true }, "undetermined"],
  [{ status: "denied", granted: false, canAskAgain: false }, "denied"],
  [{ status: "granted", granted: true, canAskAgain: true }, "granted"],
])("the system's %j counts as %s", async (permission, status) => {
  system.permission = permission;
  expect(await notifier.permission()).toBe(status);
});

test("the tap that started the app reaches the right listener, once", () => {
  const heard = [];
  const data = { type: "submitted" };
  system.tap({ trigger: { type: "push" }, content: { data } });

  notifier.onTap((reminder) => heard.push({ reminder }));
  createPushService().onReceive((alert) => heard.push({ alert }));
  system.tap({ trigger: { type: "date" }, content: { data: { childIds: [] } } });

  expect(heard).toEqual([{ alert: { data, tapped: true } }, { reminder: { childIds: [] } }]);
  expect(Notifications.getLastNotificationResponse()).toBeNull();
});

test("a tap leads as near to the routine as it can", async () => {
  const leadsTo = ({ data }) =>
    addressOfReminder(data, { tables: family.tables(), today: family.today() });
  const [avaAlone] = reminders();
  expect(leadsTo(avaAlone)).toBe(`/child/${ava.id}/routine/${routine.id}?date=2027-01-04`);
  expect(leadsTo(reminders().at(-1))).toBeNull();

  const leo = await family.addChild({ name: "Leo" });
  await family.run("routine.save", { id: routine.id, childIds: [ava.id, leo.id] });
  expect(leadsTo(reminders()[0])).toBe(`/who?routineId=${routine.id}`);

  await family.run("routine.delete", { id: routine.id });
  expect(leadsTo(avaAlone)).toBe(`/child/${ava.id}`);
  await family.run("child.delete", { id: ava.id });
  expect(leadsTo(avaAlone)).toBeNull();
});
