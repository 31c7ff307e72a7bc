import { randomUUID } from "node:crypto";
import { expect, test } from "@jest/globals";
import fc from "fast-check";
import { LIMITS } from "../../domain/limits.js";
import { newFamily, newParent } from "../../test/apiClient.js";
import { fillEveryTable } from "../../test/fillEveryTable.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();

const HALF_AN_EMOJI = "😀"[0];
const anything = fc.oneof(
  fc.constantFrom(
    undefined,
    null,
    "",
    " ",
    "\0",
    HALF_AN_EMOJI,
    -1,
    0.5,
    2 ** 31,
    1e308,
    "x".repeat(5000),
    "2027-02-30",
    "0000-01-01",
    "2099-12-31",
    "0000-01-01T00:00:00Z",
    "9999-12-31T23:59:59-23:59",
    "__proto__",
    "constructor",
    randomUUID(),
    [null],
    [[]],
    { toString: 1 },
  ),
  fc.jsonValue({ maxDepth: 2, stringUnit: "binary" }),
);

/** One of the samples, with one field of `key` replaced by anything at all. */
function spoiled(samples, key) {
  return fc.tuple(fc.constantFrom(...samples), fc.nat(), anything).map(([sample, index, value]) => {
    const fields = Object.keys(sample[key]);
    return { ...sample, [key]: { ...sample[key], [fields[index % fields.length]]: value } };
  });
}

test("bad commands get a 4xx with a code, change nothing and block nothing", async () => {
  const family = await newFamily(server);
  const { cursor } = await family.sync();
  const rename = (name) => family.mutation("child.save", { id: family.child.id, name });
  const [tick] = family.ticks();
  const bad = [
    ...[7, "", "A\0va", HALF_AN_EMOJI, "x".repeat(31)].map(rename),
    { ...rename("Bo"), id: "not-a-uuid" },
    { ...rename("Bo"), issuedAt: "yesterday" },
    family.mutation("run.tick", { ...tick.input, date: "2027-02-30" }),
    family.mutation("child.delete", { id: "1 OR 1=1" }),
    family.mutation("child.save", null),
    family.mutation("constructor", {}),
    null,
    "tick",
  ];

  const results = await family.send(...bad, tick);
  const refusal = { status: 400, error: { code: expect.any(String), message: expect.any(String) } };
  expect(results).toMatchObject([...bad.map(() => refusal), { id: tick.id, status: 200 }]);
  expect(Object.keys((await family.sync(cursor)).changes)).toEqual(["runs", "history"]);
});

test.each([
  ["no body", undefined, 400, /required|not valid/],
  ["broken JSON", Buffer.from('{"mutations": ['), 400, /could not be read/],
  ["no list", { mutations: {} }, 400, /mutations/],
  ["too many mutations", { mutations: Array(LIMITS.batchMutations + 1).fill({}) }, 400, /200/],
  ["a huge body", { mutations: ["x".repeat(LIMITS.bodyBytes)] }, 413, /1 MB/],
])("a batch with %s is refused whole, with the reason", async (_, body, status, reason) => {
  const answer = await (await newFamily(server)).post("/mutations", body);
  expect(answer.status).toBe(status);
  expect(answer.body.error.message).toMatch(reason);
});

test("a bad address gets a 4xx with a code", async () => {
  const family = await newFamily(server);
  const routes = [
    "POST /runs/*/approve",
    "POST /puzzles/*/unlock",
    "POST /puzzles/*/image",
    "GET /images/*",
    "DELETE /family/parents/*",
    "PUT /*",
  ];
  for (const [method, path] of routes.map((route) => route.split(" "))) {
    for (const id of ["%00", "%E0%A4%A", "a:b:c", "..%2F..%2Fpackage.json"]) {
      const { status, code } = await family.request(
        method,
        path.replace("*", id),
        method === "POST" ? family.stamp() : undefined,
      );
      expect(`${status} ${code}`).toMatch(/^40[04] \w+_\w+$/);
    }
  }
});

test("no spoiled command gets a 5xx, or past the schemas to the database", async () => {
  const family = await newFamily(server);
  const samples = [
    { type: "routine.save", input: family.routine },
    { type: "family.update", input: { name: "A", pinHash: "a", timeZone: "UTC", weekStartsOn: 0 } },
  ];
  function run(type, input) {
    samples.push({ type, input });
    return family.run(type, input);
  }
  await fillEveryTable(server, { ...family, run });

  const batches = fc.array(fc.tuple(spoiled(samples, "input"), fc.option(anything, { freq: 2 })), {
    minLength: 40,
    maxLength: 40,
  });
  const property = fc.asyncProperty(batches, async (batch) => {
    const mutations = batch.map(([command, issuedAt]) => ({
      ...command,
      ...family.stamp(),
      ...(typeof issuedAt === "string" && { issuedAt }),
    }));
    expect((await family.post("/mutations", { mutations })).status).toBe(200);
  });
  await fc.assert(property, { seed: 1, numRuns: 40, endOnFailure: true });
  expect(server.logLines.filter((line) => line.includes("the database refused"))).toEqual([]);
});

test("no spoiled request gets a 5xx", async () => {
  const [family, loner] = [await newFamily(server), await newParent(server)];
  const short = { email: "a@example.com", password: "short" };
  const samples = Object.entries({
    "/auth/register": short,
    "/auth/login": { email: "a@example.com" },
    "/auth/apple": { idToken: "a", nonce: "a", authorizationCode: "a" },
    "/auth/refresh": { refreshToken: "a" },
    "/auth/logout": { refreshToken: "a", deviceId: "a" },
    "/auth/forgot": short,
    "/auth/reset": { ...short, password: "long enough", code: "a" },
    "/account/verify": { provider: "google", idToken: "a", password: "a" },
    "/family": { name: "A", pinHash: "a", timeZone: "Nowhere", weekStartsOn: 1, keyCheck: "a" },
    "/family/join": { code: "a" },
    "/family/key-transfers": { lookup: "a", sealedKey: "a", kind: "device" },
    "/family/key-transfers/claim": { lookup: "a" },
    "/devices": { id: "a", pushToken: "a", platform: "ios" },
    "/billing/receipts": { store: "fake", receipt: "a" },
    "/purchases": { ...family.stamp(), childId: family.child.id, rewardId: randomUUID(), price: 1 },
  }).map(([path, body]) => ({ path, body }));

  const property = fc.asyncProperty(spoiled(samples, "body"), async ({ path, body }) => {
    const caller = ["/family", "/family/join"].includes(path) ? loner : family;
    const { status, code } = await caller.post(path, body);
    expect(status).toBeLessThan(500);
    expect(Boolean(code)).toBe(status >= 400);
  });
  await fc.assert(property, { seed: 1, numRuns: 500, endOnFailure: true });
});
