import { randomUUID } from "node:crypto";
import { describe, expect, test } from "@jest/globals";
import { newCoParent, newFamily } from "../../test/apiClient.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

const statusesOf = (results) => results.map(({ status }) => status);

describe.each(BOTH_STORES)("mutations, on %s", (_, options) => {
  const server = serverForTests(options);

  test("twenty approvals of one run at the same moment pay once", async () => {
    const family = await newFamily(server);
    await family.submit();

    const approve = () => family.post(`/runs/${family.runId}/approve`, family.stamp());
    const answers = await Promise.all(Array.from({ length: 20 }, approve));
    expect(statusesOf(answers).sort()).toEqual([200, ...Array(19).fill(409)]);
    expect(await family.balance()).toBe(5);
  });

  test("an approval sent again after a lost answer and an undo does not pay again", async () => {
    const family = await newFamily(server);
    await family.submit();
    const stamp = family.stamp();
    const first = await family.post(`/runs/${family.runId}/approve`, stamp);
    await family.run("run.undo", { runId: family.runId });

    const again = await family.post(`/runs/${family.runId}/approve`, stamp);
    expect([first.body, again.body]).toEqual(Array(2).fill({ id: stamp.id, status: 200 }));
    expect(await family.balance()).toBe(0);
  });

  test("an id is applied once, within a batch and in either case", async () => {
    const family = await newFamily(server);
    const first = family.mutation("family.update", { name: "First" });
    const second = { ...first, id: first.id.toUpperCase(), input: { name: "Second" } };

    expect(await family.send(first, second)).toEqual([
      { id: first.id, status: 200 },
      { id: second.id, status: 200 },
    ]);
    expect(await family.records("families")).toMatchObject([{ name: "First" }]);
  });

  test("a refusal is remembered, even once the command would succeed", async () => {
    const family = await newFamily(server);
    const reward = await family.addReward();
    const order = { ...family.stamp(), childId: family.child.id, rewardId: reward.id, price: 8 };
    const refused = await family.post("/purchases", order);
    expect(refused).toMatchObject({ status: 409, code: "not_enough_coins" });

    await family.give(10);
    expect((await family.post("/purchases", order)).body).toEqual(refused.body);
    expect(await family.balance()).toBe(10);
  });

  test("of two devices that spend the same coins, one wins", async () => {
    const family = await newFamily(server);
    const devices = [family, await newCoParent(server, family)];
    await family.give(10);
    const order = { childId: family.child.id, rewardId: (await family.addReward()).id, price: 8 };

    const answers = await Promise.all(
      devices.map((device) => device.post("/purchases", { ...device.stamp(), ...order })),
    );
    expect(statusesOf(answers).sort()).toEqual([200, 409]);
    expect(await family.records("children")).toMatchObject([{ coinBalance: 2, heldCoins: 8 }]);

    const purchaseId = answers.find(({ status }) => status === 200).body.id;
    await family.run("purchase.decline", { purchaseId });
    expect(await family.records("children")).toMatchObject([{ coinBalance: 10, heldCoins: 0 }]);
  });

  test("a puzzle is unlocked by its own route, once", async () => {
    const family = await newFamily(server);
    await family.give(10);
    const { id } = await family.addPuzzle();
    const unlock = () =>
      family.post(`/puzzles/${id}/unlock`, {
        ...family.stamp(),
        childId: family.child.id,
        price: 4,
      });

    expect(statusesOf([await unlock(), await unlock()])).toEqual([200, 409]);
    expect(await family.balance()).toBe(6);
  });

  test("premium lifts a free limit, by the server's clock", async () => {
    const family = await newFamily(server);
    const addChild = () =>
      family.send(family.mutation("child.save", { ...family.child, id: randomUUID() }));
    expect(await addChild()).toMatchObject([{ status: 402, error: { code: "free_limit" } }]);

    await family.post("/dev/premium", { until: "2027-02-01T00:00:00Z" });
    expect(await addChild()).toMatchObject([{ status: 200 }]);
    await family.post("/dev/clock", { now: "2027-02-02T00:00:00Z" });
    expect(await addChild()).toMatchObject([{ status: 402 }]);
  });

  test("another family's ids are never read or changed", async () => {
    const [ours, theirs] = [await newFamily(server), await newFamily(server)];
    await theirs.submit();
    const before = await theirs.sync();

    const results = await ours.send(
      ours.mutation("run.approve", { runId: theirs.runId }),
      ours.mutation("run.markDone", theirs.today),
      ours.mutation("run.markDone", { ...ours.today, childId: theirs.child.id }),
      ours.mutation("coins.adjust", { childId: theirs.child.id, amount: 5, reason: "Gift" }),
      ours.mutation("child.save", { id: theirs.child.id, name: "Mallory" }),
      ours.mutation("child.delete", { id: theirs.child.id }),
      ours.mutation("routine.delete", { id: theirs.routine.id }),
    );
    expect(statusesOf(results)).toEqual(Array(7).fill(404));

    await ours.run("routine.save", { ...ours.routine, id: theirs.routine.id, title: "Ours" });
    expect((await theirs.sync()).changes).toEqual(before.changes);
    expect(JSON.stringify(await ours.sync(before.cursor))).not.toContain(theirs.child.id);
  });

  test("two families may use the same mutation id", async () => {
    const families = [await newFamily(server), await newFamily(server)];
    const rename = families[0].mutation("family.update", { name: "Wrens" });
    for (const family of families) {
      await family.send(rename);
      expect(await family.records("families")).toMatchObject([{ name: "Wrens" }]);
    }
  });

  test("a command that fails half way leaves none of its writes", async () => {
    const family = await newFamily(server);
    await server.store.withFamily(family.familyId, async (tx) => {
      const child = await tx.get("children", family.child.id);
      await tx.put("children", { ...child, name: "Kept" });
      const failing = tx.atomically(async () => {
        await tx.put("children", { ...child, name: "Undone" });
        throw new Error("Half way");
      });
      await expect(failing).rejects.toThrow("Half way");
    });
    expect(await family.records("children")).toMatchObject([{ name: "Kept" }]);
  });
});
