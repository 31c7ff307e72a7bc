import { button, enterPin, heading, openTab } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";

const reachable = (server, family) => server.store.devices.listReachable(family.familyId);

function tapAlert(page, { data }) {
  return page.evaluate((alert) => globalThis.standIns.push.send(alert), { data, tapped: true });
}

test("a tap on an alert opens Approvals, after the PIN in child mode", async ({
  server,
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  const page = await openDevice(family);
  await expect.poll(() => reachable(server, family)).toHaveLength(1);
  const [{ pushToken }] = await reachable(server, family);
  const alerts = () => server.standIns.push.sent.filter((alert) => alert.pushToken === pushToken);

  await family.tick(morning, ava);
  await family.owner.run("run.submit", family.keyOf(morning, ava));
  await expect.poll(alerts).toHaveLength(1);
  await tapAlert(page, alerts()[0]);
  await expect(heading(page, "Approvals")).toBeVisible();

  await openTab(page, "Today");
  await button(page, "Child view").click();
  await button(page, /^Ava/).click();
  await expect(page.getByRole("tab", { name: "Trophies" })).toBeVisible();
  await tapAlert(page, alerts()[0]);
  await expect(heading(page, "Grown-ups only")).toBeVisible();
  await expect(button(page, "Approve Morning for Ava")).toBeHidden();

  await enterPin(page);
  await expect(heading(page, "Approvals")).toBeVisible();
  await expect(button(page, "Approve Morning for Ava")).toBeVisible();
});

test("the tap that starts the app opens Approvals too", async ({ family, openDevice }) => {
  function tapBeforeStart() {
    globalThis.startingAlert = { data: { type: "submitted" }, tapped: true };
  }
  const prepare = (context) => context.addInitScript(tapBeforeStart);
  const page = await openDevice(family, "/", { prepare });
  await expect(heading(page, "Approvals")).toBeVisible();

  // This time the family is in storage, so it is open before the first screen is.
  await page.goto("/");
  await expect(heading(page, "Approvals")).toBeVisible();
});

test("the server forgets a device that switches alerts off, or signs out", async ({
  server,
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/settings");
  const alerts = page.getByRole("switch", { name: "Approval alerts" });
  await expect.poll(() => reachable(server, family)).toHaveLength(1);
  await alerts.click();
  await expect.poll(() => reachable(server, family)).toEqual([]);

  await page.reload();
  await alerts.click();
  await expect.poll(() => reachable(server, family)).toHaveLength(1);
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect.poll(() => reachable(server, family)).toEqual([]);
});
