import { randomUUID } from "node:crypto";
import { Status } from "@apple/app-store-server-library";
import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { createReceipts } from "../../../server/services/receipts/index.js";
import { FAKE_STORE, fakeReceipt } from "../../../test/fakes/receipts.js";
import { mockAppStore, signWithChain } from "../../../test/mocks/appStore.js";
import { issueReceiptChain } from "../../../test/mocks/certificates.js";
import { startVendors, unreachable } from "../../../test/mocks/vendors.js";

const [JANUARY, FEBRUARY, MARCH] = [1, 2, 3].map((month) => `2027-0${month}-04T00:00:00.000Z`);
let vendors, store, receipts;

beforeAll(async () => {
  vendors = await startVendors();
  store = await mockAppStore(vendors);
  receipts = createReceipts(store.settings, vendors);
});

afterAll(() => vendors.close());

const buy = (fields) => store.buy({ expiresDate: Date.parse(FEBRUARY), ...fields });
const verify = ({ receipt }) => receipts.verify("apple", receipt);

test("a receipt gives the purchase, its expiry and the family that bought it", async () => {
  const familyId = randomUUID();
  const purchase = await buy({ appAccountToken: familyId.toUpperCase() });

  expect(await verify(purchase)).toEqual({
    purchaseId: `Production:${purchase.transaction.originalTransactionId}`,
    productId: "premium.monthly",
    expiresAt: FEBRUARY,
    familyId,
    replacesPurchaseId: null,
  });
});

test.each(["Production", "Sandbox"])("a refresh finds a renewal in %s", async (environment) => {
  const purchase = await buy({ environment });
  const { purchaseId } = await verify(purchase);
  purchase.transaction.expiresDate = Date.parse(MARCH);

  expect(await receipts.refresh("apple", purchaseId)).toMatchObject({ expiresAt: MARCH });
});

test("a receipt kept from before a refund ends on the day of the refund", async () => {
  const purchase = await buy();
  purchase.status = Status.REVOKED;
  purchase.transaction.revocationDate = Date.parse(JANUARY);

  expect(await verify(purchase)).toMatchObject({ expiresAt: JANUARY });
});

test("a failed payment keeps premium through the grace period, and no longer", async () => {
  const purchase = await buy();
  purchase.renewal.gracePeriodExpiresDate = Date.parse(MARCH);

  purchase.status = Status.BILLING_GRACE_PERIOD;
  expect(await verify(purchase)).toMatchObject({ expiresAt: MARCH });
  purchase.status = Status.BILLING_RETRY;
  expect(await verify(purchase)).toMatchObject({ expiresAt: FEBRUARY });
});

test.each(["Production", "Sandbox", "Xcode", "LocalTesting"])(
  "a forged receipt for a real purchase gives nothing in %s",
  async (environment) => {
    const { transaction } = await buy({ environment });
    const receipt = await signWithChain(await issueReceiptChain(), transaction);

    expect(await verify({ receipt })).toBeNull();
  },
);

test("a receipt for another app or another product gives nothing", async () => {
  expect(await verify(await buy({ bundleId: "app.other" }))).toBeNull();
  expect(await verify(await buy({ productId: "tip.small" }))).toBeNull();
});

test("the stand-in's receipt gives nothing, whichever store it names", async () => {
  const receipt = fakeReceipt({ purchaseId: "1", expiresAt: MARCH });

  for (const name of [FAKE_STORE, "apple", "google"]) {
    expect(await receipts.verify(name, receipt)).toBeNull();
  }
});

test("a purchase that the store does not know gives nothing", async () => {
  expect(await receipts.refresh("apple", "Production:1")).toBeNull();
});

test("a good receipt is not called bad when the store cannot be reached", async () => {
  const cutOff = createReceipts(store.settings, { fetch: unreachable });
  await expect(cutOff.verify("apple", (await buy()).receipt)).rejects.toThrow("no answer");
});
