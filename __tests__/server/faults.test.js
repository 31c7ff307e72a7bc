import { randomUUID } from "node:crypto";
import { afterEach, beforeEach, expect, test } from "@jest/globals";
import { openDevice } from "../../services/device.js";
import { createHttp } from "../../services/http.js";
import { newFamily } from "../../test/apiClient.js";
import { stallWritesTo } from "../../test/databaseFaults.js";
import { createFakeDisk } from "../../test/fakes/storage.js";
import { serverForTests } from "../../test/serverForTests.js";
import { startServerProcess } from "../../test/serverProcess.js";

const server = serverForTests();
let family;
let disk;
let production;

beforeEach(async () => {
  family = await newFamily(server);
  disk = createFakeDisk();
  production = null;
});
afterEach(() => production?.stop());

async function openApp() {
  const send = (request) => createHttp((production ?? server).url)(request);
  const { session, account } = await openDevice({ ...disk, send, newId: randomUUID });
  if (!session.user()) {
    await session.signIn("/auth/refresh", { refreshToken: family.refreshToken });
    await account.getState().family.sync();
  }
  return account.getState().family;
}

function renameAndGive(app) {
  const childId = family.child.id;
  return app.dispatch([
    { type: "child.save", input: { id: childId, name: "Avery" } },
    { type: "coins.adjust", input: { childId, amount: 3, reason: "Gift" } },
  ]);
}

async function expectRecovery(app) {
  await app.sync();
  const { tables, unsent, isStorageFailing } = app.store.getState();
  const children = await family.records("children");
  expect(children).toMatchObject([{ name: "Avery", coinBalance: 3 }]);
  expect([...tables.children.values()]).toEqual(children);
  expect({ unsent, isStorageFailing }).toEqual({ unsent: [], isStorageFailing: false });
}

async function killAndStartAgain(stall) {
  await production.stop("SIGKILL");
  await stall.release();
  production = await startServerProcess(server);
}

async function cutConnections(stall) {
  await stall.cutOtherConnections();
  await stall.release();
}

test.each([
  ["is killed", killAndStartAgain],
  ["loses its database connections", cutConnections],
])(
  "a server that %s in the middle of a batch keeps none of it, then takes it once",
  async (_, strike) => {
    production = await startServerProcess(server);
    const app = await openApp();
    const stall = await stallWritesTo(server, "ledger");
    await renameAndGive(app);

    const failure = app.sync().catch((error) => error.name);
    await stall.untilStalled();
    await strike(stall);
    expect(await failure).toBe("ApiError");
    expect(await family.records("children")).toMatchObject([{ name: "Ava", coinBalance: 0 }]);
    await expectRecovery(app);
  },
);

test("more stalled writers than there are connections do not hold up another family's poll", async () => {
  const neighbours = await newFamily(server);
  const stall = await stallWritesTo(server, "ledger");
  const gift = { childId: family.child.id, amount: 1, reason: "Gift" };
  const gifts = Array.from({ length: 20 }, () => family.run("coins.adjust", gift));
  await stall.untilStalled();

  // Several in a row, so that the last comes after every writer has asked for its connection.
  for (let poll = 0; poll < 20; poll += 1) {
    expect(await neighbours.records("children")).toHaveLength(1);
  }
  await stall.release();
  await Promise.all(gifts);
  expect(await family.records("children")).toMatchObject([{ coinBalance: 20 }]);
});

test("a device whose storage is full says so, and still gets its changes to the server", async () => {
  const app = await openApp();
  disk.keyValue.limit = disk.keyValue.size();
  await renameAndGive(app);
  expect(app.store.getState().isStorageFailing).toBe(true);

  await app.sync();
  disk.keyValue.limit = Infinity;
  await expectRecovery(await openApp());
});

test("a device whose cache is corrupt keeps its outbox, and loads the family again", async () => {
  await renameAndGive(await openApp());
  const { values } = disk.keyValue;
  for (const key of values.keys()) if (key.includes(".cache.")) values.set(key, "{");

  const app = await openApp();
  expect(app.store.getState().tables.children.size).toBe(0);
  expect(app.store.getState().unsent).toHaveLength(2);
  await expectRecovery(app);
});
