import { afterAll, beforeAll, expect, test } from "@jest/globals";
import { createReceipts } from "../../../server/services/receipts/index.js";
import { fakeReceipt } from "../../../test/fakes/receipts.js";
import { mockGoogleAccount } from "../../../test/mocks/googleAccount.js";
import { startVendors } from "../../../test/mocks/vendors.js";

const HOST = "androidpublisher.googleapis.com";
const PURCHASES = `/${HOST}/androidpublisher/v3/applications/app.pennywren/purchases`;
const EXPIRY = "2100-01-01T00:00:00.000Z";
const purchases = new Map();
const acknowledged = [];
let vendors, receipts;

beforeAll(async () => {
  vendors = await startVendors();
  const scope = "https://www.googleapis.com/auth/androidpublisher";
  const accountFile = mockGoogleAccount(vendors, { host: HOST, scope });

  vendors.routes.get(`${PURCHASES}/subscriptionsv2/tokens/:token`, ({ params }, response) => {
    const { httpStatus = 200, ...purchase } = purchases.get(params.token) ?? { httpStatus: 400 };
    const state = acknowledged.includes(params.token) ? "ACKNOWLEDGED" : "PENDING";
    response.status(httpStatus);
    response.json({ ...purchase, acknowledgementState: `ACKNOWLEDGEMENT_STATE_${state}` });
  });
  const acknowledge = `${PURCHASES}/subscriptions/premium.monthly/tokens/:token\\:acknowledge`;
  vendors.routes.post(acknowledge, ({ params }, response) => {
    acknowledged.push(params.token);
    response.sendStatus(204);
  });
  receipts = createReceipts({ PLAY_SERVICE_ACCOUNT_FILE: accountFile }, vendors);
});

afterAll(() => vendors.close());

function buy({ state = "ACTIVE", productId = "premium.monthly", ...fields } = {}) {
  const token = `token/${purchases.size}`;
  const lineItems = [{ productId, expiryTime: "2100-01-01T00:00:00Z" }];
  purchases.set(token, { subscriptionState: `SUBSCRIPTION_STATE_${state}`, lineItems, ...fields });
  return token;
}

const verify = (token) => receipts.verify("google", token);

test("a token gives the purchase, its family and the purchase that it replaces", async () => {
  const token = buy({
    externalAccountIdentifiers: { obfuscatedExternalAccountId: "family-1" },
    linkedPurchaseToken: "older-token",
  });

  expect(await verify(token)).toEqual({
    purchaseId: token,
    productId: "premium.monthly",
    expiresAt: EXPIRY,
    familyId: "family-1",
    replacesPurchaseId: "older-token",
  });
});

test("a purchase is acknowledged once, so that Google does not refund it", async () => {
  const token = buy();
  await verify(token);
  await receipts.refresh("google", token);

  expect(acknowledged.filter((each) => each === token)).toHaveLength(1);
});

test.each(["IN_GRACE_PERIOD", "CANCELED"])("%s keeps premium until the expiry", async (state) => {
  expect(await verify(buy({ state }))).toMatchObject({ expiresAt: EXPIRY });
});

test.each(["ON_HOLD", "PAUSED", "EXPIRED"])(
  "%s ends premium whatever the expiry",
  async (state) => {
    const { expiresAt } = await verify(buy({ state }));
    expect(Date.parse(expiresAt)).toBeLessThanOrEqual(Date.now());
  },
);

test.each([
  ["not yet paid for", () => buy({ state: "PENDING", linkedPurchaseToken: "older-token" })],
  ["for another product", () => buy({ productId: "tip.small" })],
  ["too old for Google to remember", () => buy({ httpStatus: 410 })],
  ["made up", () => "made-up"],
  ["the stand-in's", () => fakeReceipt({ purchaseId: "1", expiresAt: EXPIRY })],
])("a token that is %s gives nothing, and is not acknowledged", async (fault, makeToken) => {
  const token = makeToken();

  expect(await verify(token)).toBeNull();
  expect(acknowledged).not.toContain(token);
});

test.each([403, 503])("a token is not called bad when Google answers %i", async (httpStatus) => {
  await expect(verify(buy({ httpStatus }))).rejects.toThrow(`no answer: ${httpStatus}`);
});
