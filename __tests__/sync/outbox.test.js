import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "@jest/globals";
import express from "express";

import { LIMITS } from "../../domain/limits.js";
import { runIdOf } from "../../domain/runs.js";
import { listen } from "../../server/http/listen.js";
import { createHttp } from "../../services/http.js";
import { createNodeDevice, OFFLINE } from "../../test/nodeDevice.js";
import { createServerFamily } from "../../test/serverFamily.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();
let family, ava, morning, device;

beforeEach(async () => {
  family = await createServerFamily(server);
  ava = await family.addChild();
  morning = await family.addRoutine(ava);
  device = await createNodeDevice(server, family);
});

const give = (amount) => device.send("coins.adjust", { childId: ava.id, amount, reason: "Kind" });
const balance = () => device.get("children", ava.id).coinBalance;

test("an answer lost on the way back counts once, also across a restart", async () => {
  await give(7);
  device.network = (request, deliver) => deliver(request).then(OFFLINE);
  await expect(device.sync()).rejects.toMatchObject({ code: "offline" });
  expect(device.state().isOffline).toBe(true);

  device.network = null;
  await device.restart();
  expect(balance()).toBe(7);
  await device.sync();
  expect([balance(), device.state().unsent]).toEqual([7, []]);
});

test.each([
  ["a hotel's wifi page", 200, "text/html", "<h1>Welcome, guest</h1>"],
  ["someone else's JSON", 200, "application/json", '{"ok":true}'],
  ["a proxy's 401", 401, "text/plain", "Who are you?"],
  ["a 429", 429, "application/json", '{"error":{"code":"rate_limited"}}'],
  ["a 500", 500, "application/json", '{"error":{"code":"server_error"}}'],
])("%s keeps a command queued and the parent signed in", async (_, status, type, body) => {
  const answer = (_request, response) =>
    response.writeHead(status, { "Content-Type": type }).end(body);
  const stranger = await listen(express().use(answer), { port: 0, host: "127.0.0.1" });
  device.network = createHttp(`http://127.0.0.1:${stranger.port}`);
  await give(7);

  await expect(device.sync().finally(stranger.close)).rejects.toThrow();
  expect([balance(), device.state().unsent.length, device.refusals()]).toEqual([7, 1, []]);
});

test("a long outbox is cut into batches that the server takes", async () => {
  const note = { authorType: "parent", date: family.today(), keyVersion: 1, nonce: "AAAA" };
  for (let count = 0; count < 15; count += 1) {
    await device.send("entry.save", {
      ...note,
      id: randomUUID(),
      ciphertext: "A".repeat(LIMITS.ciphertext),
    });
  }
  for (let count = 0; count <= LIMITS.batchMutations; count += 1) await give(1);

  await device.sync();
  expect(await family.list("entries")).toHaveLength(15);
  expect((await family.get("children", ava.id)).coinBalance).toBe(201);
});

test("an empty poll changes nothing, and a pull replaces only what changed", async () => {
  const before = device.state().tables;
  await device.sync();
  expect(device.state().tables).toBe(before);

  await family.tick(morning, ava);
  await device.sync();
  const { tables } = device.state();
  expect(Object.keys(tables).filter((name) => tables[name] !== before[name])).toEqual([
    "runs",
    "history",
  ]);
});

test("a wrong clock is corrected by the server's, and stays so offline", async () => {
  const astray = await createNodeDevice(server, family, { clockError: 3 * 86_400_000 });
  astray.network = OFFLINE;
  await astray.restart();
  expect(astray.state().today).toBe("2027-01-04");
});

test("old runs leave the device unless they still wait, and history keeps them", async () => {
  const waiting = await family.addRoutine(ava);
  const waitingId = runIdOf(family.keyOf(waiting, ava));
  await family.complete(morning, ava);
  await family.finish(waiting, ava);
  await device.sync();

  server.passDays(36);
  await family.giveCoins(ava, 1);
  await device.sync();
  await device.restart();
  expect([...device.state().tables.runs.keys()]).toEqual([waitingId]);
  expect(device.get("history", `${ava.id}:2027-01`).packed.runs).toHaveLength(2);
});
