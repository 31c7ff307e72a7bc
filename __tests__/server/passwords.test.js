import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "@jest/globals";
import { apiClient, newParent } from "../../test/apiClient.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();
const [OLD, NEW] = ["the old password", "the new password"];
let email;
let parent;

beforeEach(async () => {
  email = `${randomUUID()}@example.com`;
  parent = await newParent(server, { email, password: OLD });
});

const post = (path, body) => apiClient(server).post(path, body);
const login = (password) => post("/auth/login", { email, password });
const reset = (code) => post("/auth/reset", { email, code, password: NEW });

async function askForCode(address = email) {
  expect((await post("/auth/forgot", { email: address })).status).toBe(204);
  await server.background.settled();
  return server.mailer.sent.pop()?.text.match(/^\w{4}-\w{4}$/m)[0];
}

test("a mailed code sets a new password once, and ends the other sessions", async () => {
  const code = await askForCode();
  const stored = await server.dump();
  for (const secret of [OLD, code, code.replace("-", "")]) expect(stored).not.toContain(secret);

  const { body: session } = await reset(code.toLowerCase().replace("-", " "));
  expect((await apiClient(server, session).get("/account")).status).toBe(200);
  expect((await parent.get("/account")).status).toBe(401);
  expect([(await login(OLD)).status, (await login(NEW)).status]).toEqual([401, 200]);
  expect((await reset(code)).code).toBe("bad_reset_code");
});

test("an address with no account gets the same answers, and no mail", async () => {
  const known = await reset("WRONG");
  email = "nobody@example.com";
  expect(await askForCode()).toBeUndefined();
  expect((await reset("WRONG")).body).toEqual(known.body);
});

test("a code stops working when a newer one is sent, and after 15 minutes", async () => {
  const [first, second] = [await askForCode(), await askForCode()];
  expect((await reset(first)).code).toBe("bad_reset_code");
  server.passMinutes(15);
  expect((await reset(second)).code).toBe("bad_reset_code");
});

test("neither guesses nor mails are unlimited", async () => {
  const codes = [];
  for (let i = 0; i < 10; i += 1) {
    codes.push(await askForCode());
    await reset("WRONG");
  }
  expect(codes.filter(Boolean)).toHaveLength(5);
  expect((await reset(codes[4])).code).toBe("locked");
});

test("changing a password needs the current one, and ends only the other sessions", async () => {
  const tablet = apiClient(server, (await login(OLD)).body);
  expect(await parent.post("/account/password", { password: NEW })).toMatchObject({
    status: 403,
    code: "wrong_password",
  });

  await parent.post("/account/password", { currentPassword: OLD, password: NEW });
  expect((await tablet.get("/account")).status).toBe(401);
  expect((await parent.post("/account/verify", { password: OLD })).code).toBe("wrong_password");
  expect((await parent.post("/account/verify", { password: NEW })).status).toBe(204);
});
