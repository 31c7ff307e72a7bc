import { execFile } from "node:child_process";
import { promisify } from "node:util";
import { afterEach, expect, test } from "@jest/globals";
import { apiClient, newFamily } from "../../test/apiClient.js";
import { stallWritesTo } from "../../test/databaseFaults.js";
import { fakeIdToken } from "../../test/fakes/identity.js";
import { FAKE_STORE, fakeReceipt } from "../../test/fakes/receipts.js";
import { serverForTests } from "../../test/serverForTests.js";
import { settingsLike, startServerProcess } from "../../test/serverProcess.js";

const server = serverForTests();
const running = [];

async function npmStart(env) {
  running.push(await startServerProcess(server, { env }));
  return running.at(-1);
}

function admin(...args) {
  return promisify(execFile)(process.execPath, ["server/admin.js", ...args], {
    env: settingsLike(server),
  });
}

afterEach(() => Promise.all(running.splice(0).map((production) => production.stop("SIGKILL"))));

test.each([
  ["no secret", () => ({ TOKEN_SECRET: "" }), /^TOKEN_SECRET must be set.*$/],
  [
    "no database",
    () => ({ DATABASE_URL: server.databaseUrl.replace("_test_", "_none_") }),
    /^PostgreSQL cannot be reached.*$/,
  ],
  ["a taken port", () => ({ PORT: `${server.port}` }), /^Port \d+ is taken.*$/],
])("with %s the server does not start, and says why in a sentence", async (_, env, sentence) => {
  await expect(npmStart(env())).rejects.toThrow(sentence);
});

test("the release has no dev route, takes no fake, and answers only listed origins", async () => {
  const family = await newFamily(server);
  const api = apiClient(await npmStart({ CORS_ORIGINS: "https://a.example, https://b.example/" }), {
    accessToken: family.accessToken,
  });
  const until = "2099-01-01T00:00:00.000Z";

  const receipt = fakeReceipt({ purchaseId: "free", expiresAt: until });
  const answers = await Promise.all([
    api.post("/dev/clock", { now: until }),
    api.post("/dev/premium", { until }),
    api.post("/auth/google", { idToken: fakeIdToken({ provider: "google", subject: "a" }) }),
    ...[FAKE_STORE, "apple", "google"].map((store) =>
      api.post("/billing/receipts", { store, receipt }),
    ),
  ]);
  expect(answers.map(({ status }) => status)).toEqual(Array(6).fill(404));
  expect(await api.records("families")).toMatchObject([{ premiumUntil: null }]);
  expect((await api.get("/config")).body).toEqual({
    signIn: [],
    passwordReset: false,
    billing: [],
    push: [],
  });

  const headersFor = async (Origin) =>
    (await api.request("HEAD", "/health", undefined, { Origin })).headers;
  const [listed, unlisted] = [
    await headersFor("https://b.example"),
    await headersFor("https://c.example"),
  ];
  expect(listed.get("Access-Control-Allow-Origin")).toBe("https://b.example");
  expect(unlisted.get("Access-Control-Allow-Origin")).toBeNull();
  expect(listed.get("Content-Security-Policy")).toContain("default-src 'self'");
});

test("two servers share an address's rate limit, which an idle poll does not use", async () => {
  const family = await newFamily(server);
  const { cursor } = await family.sync();
  await server.query("TRUNCATE rate_limits");
  const connect = async () =>
    apiClient(await npmStart({ REQUESTS_PER_MINUTE: "2" }), { accessToken: family.accessToken });
  const [first, second] = [await connect(), await connect()];

  expect([(await first.get("/account")).status, (await second.get("/sync")).status]).toEqual([
    200, 200,
  ]);
  expect(await first.get("/account")).toMatchObject({ status: 429, code: "rate_limited" });
  expect((await first.sync(cursor)).cursor).toBe(cursor);
});

test("told to stop, the server finishes the batch under way and exits cleanly", async () => {
  const family = await newFamily(server);
  const production = await npmStart();
  const api = apiClient(production, { accessToken: family.accessToken });
  const stall = await stallWritesTo(server, "ledger");
  const gift = api.run("coins.adjust", { childId: family.child.id, amount: 3, reason: "Gift" });
  await stall.untilStalled();

  const exitCode = production.stop();
  await production.untilPrinted(/"stopping"/);
  await stall.release();
  expect([(await gift).status, await exitCode]).toEqual([200, 0]);
  expect(await family.balance()).toBe(3);
});

test("an operator can grant premium, and start a new epoch", async () => {
  const family = await newFamily(server);
  const { cursor } = await family.sync();

  await admin("grant-premium", family.user.email.toUpperCase(), "2030-06-30");
  expect((await family.sync(cursor)).changes).toEqual({
    families: [expect.objectContaining({ premiumUntil: "2030-06-30T23:59:59.999Z" })],
  });
  await expect(admin("grant-premium", "nobody@example.com", "2030-06-30")).rejects.toThrow(
    "No family",
  );

  await admin("new-epoch");
  expect(await family.sync(cursor)).toMatchObject({
    reset: true,
    changes: { children: [family.child] },
  });
});
