import { button, heading, text } from "../../test/browser/actions.js";
import { expect, test as base } from "../../test/browser/fixtures.js";
import { createServerFamily } from "../../test/serverFamily.js";

const test = base.extend({
  async family({ server }, provide) {
    // The fake store dates its receipts by the real clock.
    server.clock.set(null);
    const family = await createServerFamily(server, { premium: false });
    await provide({ ...family, ava: await family.addChild() });
  },
});

const paywall = (page) => page.getByTestId("paywall");
const notice = (page) => page.getByRole("note");

function storeWill(page, outcome) {
  return page.evaluate((next) => (globalThis.standIns.billing.outcome = next), outcome);
}

// A press that follows another at once is taken for a double tap, so it may need repeating.
function pressUntil(page, name, words) {
  return expect(async () => {
    if (!(await notice(page).filter({ hasText: words }).isVisible())) {
      await button(page, name).click({ timeout: 1000 });
    }
    await expect(notice(page)).toContainText(words, { timeout: 500 });
  }).toPass({ timeout: 20_000 });
}

test("acceptance check 8: Add child on the free plan opens the Paywall, and goes on after it", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family);
  await button(page, "Add child").click();
  await expect(heading(page, "Pennywren Premium")).toBeVisible();
  await expect(paywall(page)).toContainText("The free plan has room for 1 child.");
  await expect(paywall(page)).toContainText("$3.99 a month");

  await button(page, "Subscribe").click();
  await page.getByLabel("Name", { exact: true }).fill("Leo");
  await button(page, "Save").click();
  await expect.poll(() => family.list("children")).toHaveLength(2);
  await expect(paywall(page)).toHaveCount(0);
});

test("a change held up by a limit is dropped on closing, and made on subscribing", async ({
  family,
  openDevice,
}) => {
  const piano = await family.addRoutine(family.ava, { title: "Piano", active: false });
  for (const title of ["One", "Two", "Three"]) await family.addRoutine(family.ava, { title });
  const page = await openDevice(family, "/parent/routines");
  const pianoSwitch = page.getByRole("group", { name: "Piano" }).getByRole("switch");

  await pianoSwitch.click();
  await expect(paywall(page)).toContainText("The free plan has 3 active routines.");
  await button(page, "Close").click();
  await expect(pianoSwitch).not.toBeChecked();

  await page.goto("/parent/routines");
  await pianoSwitch.click();
  await button(page, "Subscribe").click();
  await expect(pianoSwitch).toBeChecked();
  await expect.poll(() => family.get("routines", piano.id)).toMatchObject({ active: true });
});

test("each way of not subscribing is explained, and gives no premium", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/paywall");
  await pressUntil(page, "Restore purchases", "no subscription to restore");
  await storeWill(page, "cancel");
  await pressUntil(page, "Subscribe", "You haven't been charged");
  await storeWill(page, "fail");
  await pressUntil(page, "Subscribe", "The store couldn't finish that");
  await storeWill(page, "expire");
  await pressUntil(page, "Subscribe", "That subscription has ended");
  await expect(paywall(page)).toContainText("Premium ended on");

  await page.context().setOffline(true);
  await expect(notice(page)).toContainText("You're offline");
  await expect(button(page, "Subscribe")).toBeDisabled();
});

test("a purchase cut off from the server is kept, and finished once it gets through", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/paywall");
  const finished = () => page.evaluate(() => globalThis.standIns.billing.finished.length);
  await page.route("**/billing/receipts", (route) => route.abort());
  await button(page, "Subscribe").click();
  await expect(notice(page)).toContainText("Your purchase is safe");
  await expect(button(page, "Subscribe")).toBeDisabled();
  expect(await finished()).toBe(0);

  await page.unrouteAll();
  await expect(heading(page, "Today")).toBeVisible();
  await expect.poll(finished).toBe(1);
});

test("a payment approved later is restored from Settings", async ({ family, openDevice }) => {
  const page = await openDevice(family, "/parent/settings");
  await button(page, "See Premium").click();
  await storeWill(page, "pend");
  await button(page, "Subscribe").click();
  await expect(notice(page)).toContainText("waiting for approval");
  await button(paywall(page), "Close").click();
  await expect(text(page, "Free plan")).toBeVisible();

  await storeWill(page, "succeed");
  await button(page, "Restore purchases").click();
  await expect(text(page, "Premium is on")).toBeVisible();
});
