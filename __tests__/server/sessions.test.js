import { randomUUID } from "node:crypto";
import { describe, expect, jest, test } from "@jest/globals";
import { decodeJwt, UnsecuredJWT } from "jose";
import { HOUR_MS } from "../../domain/days.js";
import { createSecrets } from "../../server/accounts/secrets.js";
import { apiClient, newFamily, newParent } from "../../test/apiClient.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

describe.each(BOTH_STORES)("sessions, on %s", (_, options) => {
  const server = serverForTests(options);
  const post = (path, body) => apiClient(server).post(path, body);
  const refresh = ({ refreshToken }) => post("/auth/refresh", { refreshToken });

  test("a parent signs in however the address is typed, and the accents composed", async () => {
    const family = await newFamily(server, {
      email: "Sam@Example.com",
      password: "caf\u00e9 au lait",
    });
    const typed = { email: "  SAM@example.COM ", password: "cafe\u0301 au lait" };

    const { body } = await post("/auth/login", typed);
    expect(body.user).toEqual({
      uid: family.user.uid,
      email: "sam@example.com",
      familyId: family.familyId,
    });
    expect(await post("/auth/register", typed)).toMatchObject({ status: 409, code: "email_taken" });
  });

  test.each([7, 129])("a password of %i characters is refused", async (length) => {
    const answer = await post("/auth/register", {
      email: "a@example.com",
      password: "x".repeat(length),
    });
    expect(answer).toMatchObject({ status: 400, body: { error: { field: "password" } } });
  });

  test("an unknown address is refused like a wrong password", async () => {
    const answer = await post("/auth/login", { email: "nobody@example.com", password: "wrong" });
    expect(answer).toMatchObject({ status: 401, code: "bad_credentials" });
  });

  test("ten wrong passwords, even sent at once, lock sign-in for five minutes", async () => {
    const right = { email: "locked@example.com", password: "the right one" };
    await newParent(server, right);

    const guesses = await Promise.all(
      Array.from({ length: 12 }, () => post("/auth/login", { ...right, password: "wrong" })),
    );
    expect(guesses.filter(({ code }) => code === "bad_credentials")).toHaveLength(10);
    const locked = await post("/auth/login", right);
    expect(locked).toMatchObject({ status: 429, code: "locked" });
    expect(Number(locked.headers.get("Retry-After"))).toBeGreaterThan(0);

    server.passMinutes(5);
    expect((await post("/auth/login", right)).status).toBe(200);
  });

  test("a refresh token works until its successor is used", async () => {
    const first = await newParent(server);
    const lost = await refresh(first);
    const second = await refresh(first);
    expect([lost.status, second.status]).toEqual([200, 200]);

    const third = await refresh(second.body);
    expect(await refresh(first)).toMatchObject({ status: 401, code: "session_ended" });
    expect((await apiClient(server, third.body).get("/account")).body.uid).toBe(first.user.uid);
  });

  test("an access token that has been in use expires after an hour of real time", async () => {
    const parent = await newParent(server);
    server.passMinutes(120);
    expect((await parent.get("/account")).status).toBe(200);

    jest.useFakeTimers({ now: Date.now() + HOUR_MS, advanceTimers: true });
    const answer = await parent.get("/account").finally(() => jest.useRealTimers());
    expect(answer.code).toBe("unauthorized");
  });

  test("signing out ends both tokens at once", async () => {
    const parent = await newParent(server);
    expect((await post("/auth/logout", { refreshToken: parent.refreshToken })).status).toBe(204);
    expect(await parent.get("/account")).toMatchObject({ status: 401, code: "unauthorized" });
    expect(await refresh(parent)).toMatchObject({ status: 401, code: "session_ended" });
  });

  test("a missing, unsigned, foreign or misused token opens nothing", async () => {
    const family = await newFamily(server);
    const claims = { ...decodeJwt(family.accessToken) };
    const foreign = await (await createSecrets(randomUUID())).signToken("access", claims);

    for (const accessToken of [
      null,
      "x",
      new UnsecuredJWT(claims).encode(),
      foreign,
      family.refreshToken,
    ]) {
      expect((await apiClient(server, { accessToken }).get("/sync")).status).toBe(401);
    }
    expect((await refresh({ refreshToken: family.accessToken })).status).toBe(401);
  });

  test("one access token serves before and after the family is made, which happens once", async () => {
    const parent = await newParent(server);
    expect(await parent.get("/sync")).toMatchObject({ status: 403, code: "no_family" });

    const setup = { name: " Test ", pinHash: "x", timeZone: "Australia/Sydney" };
    const answers = await Promise.all([
      parent.post("/family", setup),
      parent.post("/family", setup),
    ]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 409]);
    const { uid } = parent.user;
    expect(await parent.records("families")).toMatchObject([
      { name: "Test", ownerUid: uid, parentUids: [uid], weekStartsOn: 1, premiumUntil: null },
    ]);
  });
});
