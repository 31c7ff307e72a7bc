import { randomUUID } from "node:crypto";
import { describe, expect, test } from "@jest/globals";
import { CHILD_TABLES } from "../../domain/tables.js";
import { newFamily } from "../../test/apiClient.js";
import { fillEveryTable } from "../../test/fillEveryTable.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

describe.each(BOTH_STORES)("GET /sync, on %s", (_, options) => {
  const server = serverForTests(options);

  test("an idle poll, or one after a refusal, has nothing and keeps its cursor", async () => {
    const family = await newFamily(server);
    const { cursor } = await family.sync();
    await family.send(family.mutation("run.submit", family.today));

    expect(await family.sync(cursor)).toEqual({
      cursor,
      now: expect.stringMatching(/^2027-01-04T12:0/),
      changes: {},
      deleted: {},
    });
  });

  test("a cursor gets only what changed", async () => {
    const family = await newFamily(server);
    await family.addReward();
    const { cursor } = await family.sync();
    const reward = await family.addReward();

    expect((await family.sync(cursor)).changes).toEqual({
      rewards: [expect.objectContaining(reward)],
    });
  });

  test("a device that polls during concurrent writes misses none", async () => {
    const family = await newFamily(server);
    let { cursor } = await family.sync();
    const seen = [];
    async function poll() {
      const pull = await family.sync(cursor);
      cursor = pull.cursor;
      seen.push(...(pull.changes.daysOff ?? []).map(({ id }) => id));
    }

    const ids = Array.from({ length: 40 }, () => randomUUID());
    const dayOff = { childId: family.child.id, from: "2027-02-01", to: "2027-02-01" };
    let isWriting = true;
    const writes = Promise.all(
      ids.map((id) => family.run("dayOff.save", { ...dayOff, id })),
    ).finally(() => (isWriting = false));
    while (isWriting) await poll();
    await writes;
    await poll();
    expect(seen.sort()).toEqual(ids.sort());
  });

  test("deleting a child lists all of theirs as deleted", async () => {
    const family = await newFamily(server);
    await fillEveryTable(server, family);
    const { cursor, changes } = await family.sync();
    await family.run("child.delete", { id: family.child.id });

    const { deleted } = await family.sync(cursor);
    const after = await family.sync();
    for (const table of ["children", ...CHILD_TABLES]) {
      expect(deleted[table].sort()).toEqual(changes[table].map(({ id }) => id).sort());
      expect(after.changes[table]).toBeUndefined();
    }
  });

  test("a deleted child stays deleted, and drops out of a routine saved for them", async () => {
    const family = await newFamily(server);
    const { cursor } = await family.sync();
    await family.run("child.delete", { id: family.child.id });
    const [savedAgain] = await family.send(family.mutation("child.save", family.child));
    await family.run("routine.save", family.routine);

    const { changes, deleted } = await family.sync(cursor);
    expect(savedAgain.status).toBe(404);
    expect(changes.routines).toMatchObject([{ childIds: [] }]);
    expect(deleted.children).toEqual([family.child.id]);
  });

  test("after 35 days a first load keeps only the runs and purchases that wait", async () => {
    const family = await newFamily(server);
    await fillEveryTable(server, family);
    const statuses = async (table) =>
      (await family.records(table)).map(({ status }) => status).sort();

    server.passDays(34);
    expect(await statuses("purchases")).toEqual(["fulfilled", "pending"]);
    server.passDays(2);
    expect(await statuses("purchases")).toEqual(["pending"]);
    expect(await statuses("runs")).toEqual(["submitted"]);
  });

  test("a cursor that is damaged, or ahead of the server, gets a first load marked reset", async () => {
    const family = await newFamily(server);
    const { cursor, changes, reset } = await family.sync();
    expect(reset).toBeUndefined();

    for (const since of ["nonsense", "%00", "1&since=2", `${cursor}0`, cursor + "9".repeat(400)]) {
      expect(await family.sync(since)).toMatchObject({ cursor, changes, reset: true });
    }
  });
});
