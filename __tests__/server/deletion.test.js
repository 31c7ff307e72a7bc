import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import { expect, test } from "@jest/globals";
import { apiClient, newCoParent, newFamily } from "../../test/apiClient.js";
import { fakeIdToken } from "../../test/fakes/identity.js";
import { FAKE_STORE, fakeReceipt } from "../../test/fakes/receipts.js";
import { fillEveryTable } from "../../test/fillEveryTable.js";
import { serverForTests } from "../../test/serverForTests.js";
import { quarteredPhoto } from "../../test/testPhotos.js";

const server = serverForTests();

test("after the owner deletes the account, no row and no file names the family", async () => {
  const [family, neighbours] = [await newFamily(server), await newFamily(server)];
  const partner = await newCoParent(server, family);
  const { puzzleId } = await fillEveryTable(server, family);
  const receipt = fakeReceipt({ purchaseId: randomUUID(), expiresAt: "2028-01-01T00:00:00.000Z" });
  await family.upload(puzzleId, await quarteredPhoto());
  await family.post("/billing/receipts", { store: FAKE_STORE, receipt });
  await family.post("/devices", { id: randomUUID(), pushToken: "owners-phone", platform: "ios" });
  await family.post("/family/invites");
  await family.post("/family/key-transfers", { kind: "recovery", lookup: "a", sealedKey: "a" });

  const names = [
    family.familyId,
    family.user.uid,
    family.user.email,
    family.child.id,
    "owners-phone",
    ".jpg",
  ];
  async function namesStored() {
    const everything =
      (await server.dump()) + (await readdir(server.mediaDir, { recursive: true }));
    return names.filter((name) => everything.includes(name));
  }
  expect(await namesStored()).toEqual(names);

  expect((await family.delete("/account")).status).toBe(204);
  expect(await namesStored()).toEqual([]);
  expect((await family.get("/sync")).status).toBe(401);
  expect(await family.post("/auth/refresh", { refreshToken: family.refreshToken })).toMatchObject({
    status: 401,
    code: "account_gone",
  });
  expect((await partner.get("/sync")).code).toBe("no_family");
  expect(await neighbours.records("children")).toHaveLength(1);
});

test("a co-parent's deletion removes only that parent", async () => {
  const family = await newFamily(server);
  const partner = await newCoParent(server, family);
  await partner.run("run.markDone", family.today);
  const { cursor } = await family.sync();

  await partner.delete("/account");
  expect((await family.sync(cursor)).changes.families).toMatchObject([
    { parentUids: [family.user.uid] },
  ]);
  expect(await family.balance()).toBe(5);
  expect(await server.dump()).not.toContain(partner.user.email);
});

test("deleting an Apple account revokes its sign-in", async () => {
  const idToken = fakeIdToken({ provider: "apple", subject: "leaving" });
  const { body } = await apiClient(server).post("/auth/apple", {
    idToken,
    authorizationCode: "code",
  });

  await apiClient(server, body).delete("/account");
  await server.background.settled();
  expect(server.identity.revoked).toEqual([
    { provider: "apple", revocationToken: "revocation-of-code" },
  ]);
});
