import { randomUUID } from "node:crypto";
import { describe, expect, jest, test } from "@jest/globals";
import { apiClient, newFamily } from "../../test/apiClient.js";
import { fakeIdToken } from "../../test/fakes/identity.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

describe.each(BOTH_STORES)("Apple and Google sign-in, on %s", (_, options) => {
  const server = serverForTests(options);
  const post = (path, body) => apiClient(server).post(path, body);
  const newPerson = (email) => ({ provider: "apple", subject: randomUUID(), email });

  async function signIn(person) {
    const { body } = await post(`/auth/${person.provider}`, { idToken: fakeIdToken(person) });
    return apiClient(server, body);
  }

  test("an account is known by its provider and subject, with or without an address", async () => {
    const person = newPerson("First@example.com");
    const { user } = await signIn(person);

    expect((await signIn({ ...person, email: null })).user).toEqual({
      ...user,
      email: "first@example.com",
    });
    expect((await signIn({ ...person, provider: "google" })).user.uid).not.toBe(user.uid);
  });

  test("a token that is replayed, or that the provider disowns, gives nothing", async () => {
    const idToken = fakeIdToken(newPerson());
    expect((await post("/auth/google", { idToken })).status).toBe(401);
    expect((await post("/auth/apple", { idToken })).status).toBe(200);
    expect((await post("/auth/apple", { idToken })).status).toBe(401);
  });

  test("a provider that cannot be reached is a 503, not a refusal", async () => {
    jest.spyOn(server.identity, "verify").mockRejectedValueOnce(new Error("Timed out"));
    expect(await post("/auth/apple", { idToken: "a" })).toMatchObject({
      status: 503,
      code: "unavailable",
    });
  });

  test("a matching address reaches no password account's family", async () => {
    const credentials = { email: "shared@example.com", password: "long enough" };
    await newFamily(server, credentials);
    const other = await signIn(newPerson(credentials.email));

    expect(other.user.familyId).toBeNull();
    expect((await other.post("/account/password", { password: "another one" })).code).toBe(
      "email_taken",
    );
  });

  test("a password can be added to an account that has an address", async () => {
    const credentials = { email: "adds@example.com", password: "long enough" };
    const parent = await signIn(newPerson(credentials.email));
    await parent.post("/account/password", credentials);

    expect((await post("/auth/login", credentials)).body.user).toEqual(parent.user);
    expect((await parent.get("/account")).body).toMatchObject({
      hasPassword: true,
      providers: ["apple"],
    });
    expect((await (await signIn(newPerson())).post("/account/password", credentials)).code).toBe(
      "no_email",
    );
  });

  test("only the account's own identity proves it again", async () => {
    const person = newPerson();
    const parent = await signIn(person);
    const verify = (who) =>
      parent.post("/account/verify", { provider: who.provider, idToken: fakeIdToken(who) });

    expect((await verify(person)).status).toBe(204);
    expect(await verify(newPerson())).toMatchObject({ status: 403, code: "bad_identity" });
    expect((await verify({ ...person, provider: "google" })).status).toBe(403);
    expect((await parent.post("/account/verify", { password: "" })).status).toBe(403);
  });
});
