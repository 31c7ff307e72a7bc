import { expect, jest, test } from "@jest/globals";

import { createBilling } from "../../../services/billing";

test("a build without the native module has no billing", () => {
  expect(createBilling()).toBeNull();
});

test("a purchase names the product and the family to the store", async () => {
  const native = { purchase: jest.fn(async () => ({ status: "cancelled" })) };
  const billing = createBilling(native);

  expect(billing.store).toBe("apple");
  expect(await billing.purchase("family-1")).toEqual({ status: "cancelled" });
  expect(native.purchase).toHaveBeenCalledWith("premium.monthly", "family-1");
});

test("only restoring asks the store afresh, since that can prompt for a password", async () => {
  let receipt = null;
  const billing = createBilling({
    sync: async () => (receipt = "signed"),
    currentReceipt: async () => receipt,
  });

  expect(await billing.entitlement()).toBeNull();
  expect(await billing.restore()).toEqual({ receipt: "signed" });
});
