import { randomUUID } from "node:crypto";
import { describe, expect, test } from "@jest/globals";
import { newCoParent, newFamily, newParent } from "../../test/apiClient.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

describe.each(BOTH_STORES)("co-parents, on %s", (_, options) => {
  const server = serverForTests(options);
  const invite = async (parent) => (await parent.post("/family/invites")).body;
  const join = async (code) => (await newParent(server)).post("/family/join", { code });

  test("a code works as it is typed, and the family's devices learn of the new parent", async () => {
    const family = await newFamily(server);
    const { cursor } = await family.sync();
    const partner = await newParent(server);
    const typed = ` ${(await invite(family)).code.toLowerCase().replace("-", " – ")} `;

    expect((await partner.post("/family/join", { code: typed })).body).toEqual({
      familyId: family.familyId,
    });
    expect(await partner.records("children")).toMatchObject([{ name: "Ava" }]);
    const [{ parents }] = (await family.sync(cursor)).changes.families;
    expect(parents.map(({ email }) => email)).toEqual([family.user.email, partner.user.email]);
  });

  test("a code works once, and not after it expires", async () => {
    const family = await newFamily(server);
    const [shared, late] = [await invite(family), await invite(family)];

    const answers = await Promise.all([join(shared.code), join(shared.code), join(shared.code)]);
    expect(answers.map(({ status }) => status).sort()).toEqual([200, 404, 404]);
    server.clock.set(late.expiresAt);
    expect((await join(late.code)).code).toBe("bad_invite");
  });

  test("ten wrong guesses lock joining", async () => {
    const { code } = await invite(await newFamily(server));
    const guesser = await newParent(server);
    for (let i = 0; i < 10; i += 1) await guesser.post("/family/join", { code: `GUESS${i}` });
    expect(await guesser.post("/family/join", { code })).toMatchObject({
      status: 429,
      code: "locked",
    });
  });

  test("a parent who has a family cannot join another, and does not use up the code", async () => {
    const { code } = await invite(await newFamily(server));
    expect((await (await newFamily(server)).post("/family/join", { code })).code).toBe(
      "already_in_family",
    );
    expect((await join(code)).status).toBe(200);
  });

  test("a removed parent is out at once, with their key envelope and any invite they kept", async () => {
    const family = await newFamily(server);
    const partner = await newCoParent(server, family);
    await partner.run("keyEnvelope.save", {
      deviceId: randomUUID(),
      keyVersion: 1,
      wrappedKey: "a2V5",
    });
    const { code } = await invite(partner);

    expect((await family.delete(`/family/parents/${partner.user.uid}`)).status).toBe(204);
    expect(await partner.get("/sync")).toMatchObject({ status: 403, code: "no_family" });
    expect((await partner.post("/family/join", { code })).code).toBe("bad_invite");
    expect(await family.records("keyEnvelopes")).toEqual([]);
  });

  test("only the owner removes, and only a co-parent of their own family", async () => {
    const [family, stranger] = [await newFamily(server), await newFamily(server)];
    const partner = await newCoParent(server, family);
    const remove = async (by, { user }) => (await by.delete(`/family/parents/${user.uid}`)).code;

    expect(await remove(partner, family)).toBe("owner_only");
    expect(await remove(family, family)).toBe("owner_stays");
    expect(await remove(stranger, partner)).toBe("not_found");
    expect((await partner.get("/sync")).status).toBe(200);
  });
});
