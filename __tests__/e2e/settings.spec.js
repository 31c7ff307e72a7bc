import { apiClient } from "../../test/apiClient.js";
import { PASSWORD, submit } from "../../test/browser/account.js";
import {
  button,
  cutApi,
  enterPin,
  heading,
  openTab,
  restoreApi,
  text,
} from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";

const radio = (page, name) => page.getByRole("radio", { name });

test("the family's settings sync, and the device's survive a restart", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/", { timezoneId: "Asia/Tokyo" });
  const zoneBanner = text(page, /^Your family is on/);
  await expect(zoneBanner).toHaveText("Your family is on UTC time");
  await button(page, "Change time zone").click();
  await expect(radio(page, /^Tokyo/)).toContainText("Where this device is");
  await page.getByLabel("Search by city or country").fill("São paulo");
  await radio(page, /^Sao Paulo/).click();
  await expect(zoneBanner).toHaveText("Your family is on Sao Paulo time");
  await button(page.getByTestId("time-zone-banner"), "Close").click();

  await openTab(page, "Settings");
  await button(page, "Rename family").click();
  await submit(page, { "Family name": "x".repeat(61) }, "Save");
  await expect(text(page, "Use 60 characters or fewer")).toBeVisible();
  await page.keyboard.press("Escape");
  await button(page, "Keep editing").click();
  await submit(page, { "Family name": "The Larks" }, "Save");
  await button(page, /^Week starts on/).click();
  await radio(page, "Saturday").click();
  await radio(page, "Dark").click();
  await page.getByRole("switch", { name: "Sounds" }).click();
  await expect
    .poll(() => family.get("families", family.familyId))
    .toMatchObject({ name: "The Larks", timeZone: "America/Sao_Paulo", weekStartsOn: 6 });

  await page.reload();
  await expect(radio(page, "Dark")).toBeChecked();
  await expect(page.getByRole("switch", { name: "Sounds" })).not.toBeChecked();
  await openTab(page, "Today");
  await expect(heading(page, "Today")).toBeVisible();
  await expect(zoneBanner).toHaveCount(0);
});

test("sync status shows a change as unsent, then as refused with its reason", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  const page = await openDevice(family, `/child/${ava.id}/routine/${morning.id}`);
  const step = page.getByRole("checkbox", { name: "Get dressed" });
  await step.waitFor();
  await cutApi(page);
  await step.click();
  await expect(step).toBeChecked();
  await family.run("child.delete", { id: ava.id });

  await page.goto("/parent/settings");
  await enterPin(page);
  await button(page, /^Sync 1 change not sent yet/).click();
  await expect(heading(page, "Working offline")).toBeVisible();
  await restoreApi(page);
  await button(page, "Sync now").click();

  await expect(heading(page, "Up to date")).toBeVisible();
  await page.reload();
  await expect(text(page, "A tick wasn't saved. It has been deleted.")).toBeVisible();
  await expect(text(page, "Morning")).toBeVisible();
  await button(page, "Clear").click();
  await expect(text(page, "A tick wasn't saved")).toHaveCount(0);
});

test("an app opened offline still says when it last synced", async ({
  server,
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/settings/sync");
  await expect(heading(page, "Up to date")).toBeVisible();
  server.clock.set("2027-01-07T07:25:00.000Z");
  await expect(text(page, /^Today.*7:25/)).toBeVisible();

  await cutApi(page);
  await page.reload();
  await expect(heading(page, "Working offline")).toBeVisible();
  await expect(text(page, /^Today.*7:25/)).toBeVisible();
});

test("an invite's code is copied with nothing around it", async ({ family, openDevice }) => {
  const permissions = ["clipboard-read", "clipboard-write"];
  const page = await openDevice(family, "/parent/settings/parents", { permissions });
  await button(page, "Make an invite code").click();
  await button(page, "Copy code").click();

  await expect(page.getByTestId("toast")).toContainText("Code copied.");
  const copied = await page.evaluate(() => navigator.clipboard.readText());
  await expect(page.getByTestId("invite-code")).toHaveText(copied);
});

test("a browser that refuses to copy leaves the code to be selected", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/settings/parents", { permissions: [] });
  await button(page, "Make an invite code").click();
  await button(page, "Copy code").click();

  await expect(page.getByRole("alert")).toContainText("Select the code");
  await expect(page.getByTestId("invite-code")).toBeVisible();
});

test("a Google account adds a password, then changes it", async ({
  server,
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/settings");
  await button(page, /^Password/).click();
  await submit(page, { "New password": PASSWORD }, "Add a password");
  await expect(page.getByTestId("toast")).toContainText("has been added");

  await page.reload();
  await button(page, /^Password/).click();
  const change = (current) =>
    submit(
      page,
      { "Current password": current, "New password": "a new password" },
      "Change password",
    );
  await change("a wrong guess");
  await expect(text(page, "That isn't your password")).toBeVisible();
  await change(PASSWORD);
  await expect(page.getByTestId("toast")).toContainText("has been changed");

  const login = { email: family.session.user.email, password: "a new password" };
  expect((await apiClient(server).post("/auth/login", login)).body.user).toEqual(
    family.session.user,
  );
});
