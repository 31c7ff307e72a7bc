import { describe, expect, test } from "@jest/globals";
import { newCoParent, newFamily } from "../../test/apiClient.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

describe.each(BOTH_STORES)("key transfers, on %s", (_, options) => {
  const server = serverForTests(options);
  const sealedKey = "c2VhbGVk";
  const offer = (parent, kind, lookup) =>
    parent.post("/family/key-transfers", { kind, lookup, sealedKey, keyVersion: 2 });

  async function claim(parent, lookup) {
    const { body, code } = await parent.post("/family/key-transfers/claim", { lookup });
    return code ?? body.sealedKey;
  }

  test("a device code works once, within the family, for ten minutes", async () => {
    const family = await newFamily(server);
    const partner = await newCoParent(server, family);
    await offer(family, "device", "prompt");
    await offer(family, "device", "late");

    server.passMinutes(9);
    expect(await claim(await newFamily(server), "prompt")).toBe("bad_key_code");
    expect(await claim(partner, "prompt")).toBe(sealedKey);
    expect(await claim(partner, "prompt")).toBe("bad_key_code");
    server.passMinutes(1);
    expect(await claim(partner, "late")).toBe("bad_key_code");
  });

  test("a recovery code works for years, until a new one replaces it", async () => {
    const family = await newFamily(server);
    const recovery = async () => (await family.get("/family/key-transfers/recovery")).body;
    expect(await recovery()).toEqual({ createdAt: null, keyVersion: null });
    expect((await offer(family, "recovery", "old")).body).toEqual({ expiresAt: null });

    server.clock.set("2035-01-01T00:00:00Z");
    expect([await claim(family, "old"), await claim(family, "old")]).toEqual([
      sealedKey,
      sealedKey,
    ]);
    await offer(family, "recovery", "new");
    expect([await claim(family, "old"), await claim(family, "new")]).toEqual([
      "bad_key_code",
      sealedKey,
    ]);
    expect(await recovery()).toEqual({
      createdAt: expect.stringMatching(/^2035-01-01/),
      keyVersion: 2,
    });
  });
});
