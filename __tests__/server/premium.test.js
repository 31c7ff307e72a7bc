import { randomUUID } from "node:crypto";
import { afterEach, describe, expect, jest, test } from "@jest/globals";
import { keepHouse } from "../../server/housekeeping.js";
import { newFamily } from "../../test/apiClient.js";
import { FAKE_STORE, fakeReceipt } from "../../test/fakes/receipts.js";
import { BOTH_STORES, serverForTests } from "../../test/serverForTests.js";

const FEBRUARY = "2027-02-04T12:00:00.000Z";
const MARCH = "2027-03-04T12:00:00.000Z";

function redeem(family, purchase) {
  const receipt = fakeReceipt({ purchaseId: randomUUID(), expiresAt: FEBRUARY, ...purchase });
  return family.post("/billing/receipts", { store: FAKE_STORE, receipt });
}

async function premiumUntil(family) {
  return (await family.records("families"))[0].premiumUntil;
}

afterEach(() => jest.restoreAllMocks());

describe.each(BOTH_STORES)("receipts, on %s", (_, options) => {
  const server = serverForTests(options);

  test("a receipt gives premium to every device, and an older one takes none away", async () => {
    const family = await newFamily(server);
    const { cursor } = await family.sync();
    await redeem(family, { expiresAt: MARCH });

    expect((await redeem(family)).body.entitlement).toEqual({
      productId: "premium.monthly",
      expiresAt: MARCH,
      active: true,
    });
    expect((await family.sync(cursor)).changes.families).toMatchObject([{ premiumUntil: MARCH }]);
  });

  test("a forged or expired receipt gives nothing", async () => {
    const family = await newFamily(server);
    expect(
      (await family.post("/billing/receipts", { store: FAKE_STORE, receipt: "forged" })).code,
    ).toBe("bad_receipt");
    expect(
      (await redeem(family, { expiresAt: "2026-12-01T00:00:00.000Z" })).body.entitlement.active,
    ).toBe(false);
    await family.run("family.update", { premiumUntil: MARCH });

    const second = family.mutation("child.save", { ...family.child, id: randomUUID() });
    expect(await family.send(second)).toMatchObject([{ status: 402 }]);
  });

  test("a purchase serves one family, for as long as that family exists", async () => {
    const [buyer, other] = [await newFamily(server), await newFamily(server)];
    const purchaseId = randomUUID();
    await redeem(buyer, { purchaseId });

    for (const purchase of [
      { purchaseId },
      { replacesPurchaseId: purchaseId },
      { familyId: buyer.familyId },
    ]) {
      expect(await redeem(other, purchase)).toMatchObject({ status: 409, code: "receipt_in_use" });
    }
    expect([await premiumUntil(buyer), await premiumUntil(other)]).toEqual([FEBRUARY, null]);

    await buyer.delete("/account");
    expect((await redeem(other, { purchaseId, familyId: buyer.familyId })).status).toBe(200);
  });

  test("a purchase retires the one it replaces", async () => {
    const family = await newFamily(server);
    await redeem(family, { purchaseId: "old", expiresAt: MARCH });
    await redeem(family, { replacesPurchaseId: "old" });
    expect(await premiumUntil(family)).toBe(FEBRUARY);
  });
});

describe("checking a subscription again", () => {
  const server = serverForTests();

  async function subscribeThenChange(expiresAt) {
    const family = await newFamily(server);
    const purchaseId = randomUUID();
    await redeem(family, { purchaseId });
    server.receipts.subscriptions.get(purchaseId).expiresAt = expiresAt;
    return { family, purchaseId };
  }

  test("a renewal is found near the expiry, by one of several servers", async () => {
    const { family, purchaseId } = await subscribeThenChange(MARCH);
    const refresh = jest.spyOn(server.receipts, "refresh");
    await keepHouse(server);
    expect(await premiumUntil(family)).toBe(FEBRUARY);

    server.clock.set("2027-02-04T00:00:00Z");
    await Promise.all([keepHouse(server), keepHouse(server), keepHouse(server)]);
    expect(await premiumUntil(family)).toBe(MARCH);
    expect(refresh.mock.calls.filter(([, id]) => id === purchaseId)).toHaveLength(1);
  });

  test("a refund ends premium within a week, but a store that is down does not", async () => {
    const refundedAt = "2027-01-05T00:00:00.000Z";
    const { family } = await subscribeThenChange(refundedAt);
    const refresh = jest.spyOn(server.receipts, "refresh").mockRejectedValue(new Error("Down"));

    server.passDays(7);
    server.passMinutes(1);
    await keepHouse(server);
    expect(await premiumUntil(family)).toBe(FEBRUARY);

    refresh.mockRestore();
    server.passMinutes(61);
    await keepHouse(server);
    expect(await premiumUntil(family)).toBe(refundedAt);
  });
});
