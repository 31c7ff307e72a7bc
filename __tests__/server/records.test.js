import { expect, test } from "@jest/globals";
import { runCommand } from "../../domain/commands/index.js";
import { TABLES } from "../../domain/tables.js";
import { emptyTables } from "../../sync/memoryTables.js";
import { withChanges, withCommand } from "../../sync/view.js";
import { newFamily } from "../../test/apiClient.js";
import { fillEveryTable } from "../../test/fillEveryTable.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();

test("after each command, PostgreSQL holds exactly the records that a device made of it", async () => {
  const family = await newFamily(server);
  const { familyId, user } = family;
  const load = async () => withChanges(emptyTables(), await family.sync());
  let onDevice = await load();

  async function run(type, input) {
    const mutation = family.mutation(type, input);
    const context = { familyId, parentUid: user.uid, now: mutation.issuedAt };
    await server.store.withFamily(familyId, (tx) => runCommand(tx, mutation, context));
    onDevice = await withCommand(onDevice, mutation, context);
    expect(await load()).toEqual(onDevice);
  }

  await fillEveryTable(server, { ...family, run });
  expect(TABLES.filter((table) => onDevice[table].size === 0)).toEqual([]);
});

test("every move of coins is a row of the ledger", async () => {
  const family = await newFamily(server);
  await family.submit();
  await family.run("run.approve", { runId: family.runId });
  const puzzle = await family.addPuzzle();
  await family.run("puzzle.unlock", { puzzleId: puzzle.id, childId: family.child.id, price: 4 });
  await family.run("run.undo", { runId: family.runId });
  await family.run("run.approve", { runId: family.runId });

  const ledger = await server.query(
    "SELECT kind, amount FROM ledger WHERE family_id = $1 ORDER BY id",
    [family.familyId],
  );
  expect(ledger.map(({ kind, amount }) => `${kind} ${amount}`)).toEqual([
    "run 5",
    "purchase -4",
    "undo -1",
    "run 1",
  ]);
  expect(await family.balance()).toBe(1);
});

test("the database refuses a balance below 0, as a 400 that blocks no outbox", async () => {
  const family = await newFamily(server);
  const overdraft = {
    childId: family.child.id,
    amount: -1,
    held: 0,
    kind: "adjustment",
    sourceId: "x",
    at: new Date(),
  };
  const attempt = server.store.withFamily(family.familyId, (tx) =>
    tx.atomically(() => tx.addCoins(overdraft)),
  );
  await expect(attempt).rejects.toMatchObject({ status: 400 });
});
