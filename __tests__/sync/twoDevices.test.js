import { beforeEach, expect, test } from "@jest/globals";

import { runIdOf } from "../../domain/runs.js";
import { createNodeDevice, syncInTurn } from "../../test/nodeDevice.js";
import { createServerFamily } from "../../test/serverFamily.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();
let family, ava, morning, key, runId, phone, tablet;

beforeEach(async () => {
  family = await createServerFamily(server);
  ava = await family.addChild();
  morning = await family.addRoutine(ava);
  key = family.keyOf(morning, ava);
  runId = runIdOf(key);
  phone = await createNodeDevice(server, family);
  tablet = await createNodeDevice(server, family);
});

async function expectOnBoth(table, id, fields) {
  await syncInTurn(phone, tablet);
  expect([phone.get(table, id), tablet.get(table, id)]).toMatchObject([fields, fields]);
}

test("ticks made apart merge as a union", async () => {
  const [first, second] = morning.steps;
  await phone.send("run.tick", { ...key, stepId: first.id });
  await tablet.send("run.tick", { ...key, stepId: second.id });
  await expectOnBoth("runs", runId, { checkedStepIds: [first.id, second.id] });
});

test("tick, sync, untick, sync leaves the step unticked on both", async () => {
  const [tick] = await phone.send("run.tick", { ...key, stepId: morning.steps[0].id });
  await syncInTurn(phone, tablet);
  await phone.send("run.untick", { ...key, tickIds: [tick.id] });
  await expectOnBoth("runs", runId, { checkedStepIds: [] });
});

test("two offline parents who approve the same run pay it once", async () => {
  await family.finish(morning, ava);
  await syncInTurn(phone, tablet);
  for (const device of [phone, tablet]) await device.send("run.approve", { runId });
  await expectOnBoth("children", ava.id, { coinBalance: 5 });
});

test("when two offline devices spend the same coins, the second is told why not", async () => {
  const reward = await family.addReward({ price: 8 });
  await family.giveCoins(ava, 10);
  await syncInTurn(phone, tablet);
  for (const device of [phone, tablet]) {
    await device.send("purchase.create", { childId: ava.id, rewardId: reward.id, price: 8 });
  }
  await expectOnBoth("children", ava.id, { coinBalance: 2, heldCoins: 8 });
  expect(tablet.state().tables.purchases.size).toBe(1);
  expect([phone.refusals(), tablet.refusals()]).toEqual([[], ["not_enough_coins"]]);
});

test("a purchase that one parent fulfilled stays so when the other declines it offline", async () => {
  await family.giveCoins(ava, 10);
  const purchaseId = await family.buy(ava, await family.addReward({ price: 8 }));
  await syncInTurn(phone, tablet);
  await phone.send("purchase.fulfil", { purchaseId });
  await tablet.send("purchase.decline", { purchaseId });

  await expectOnBoth("purchases", purchaseId, { status: "fulfilled" });
  await expectOnBoth("children", ava.id, { coinBalance: 2, heldCoins: 0 });
  expect(tablet.refusals()).toEqual(["already_decided"]);
});

test("one parent's new title and the other's new days both hold", async () => {
  await phone.send("routine.save", { id: morning.id, title: "School morning" });
  await tablet.send("routine.save", { id: morning.id, days: [1, 2] });
  await expectOnBoth("routines", morning.id, { title: "School morning", days: [1, 2] });
});
