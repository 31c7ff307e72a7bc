import {
  familyWithPassword,
  field,
  mailedCode,
  parentTabs,
  PASSWORD,
  submit,
} from "../../test/browser/account.js";
import { button, enterPin, heading, openTab, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";

const MINUTE_MS = 60_000;
const LOCKED = { preferences: { isChildMode: true } };

test("a forgotten PIN is reset with the password, in place", async ({ server, openDevice }) => {
  const page = await openDevice(await familyWithPassword(server), "/parent", LOCKED);
  await button(page, "Forgotten the PIN?").click();
  await expect(field(page, "Password")).toHaveAttribute("autocomplete", "one-time-code");
  await submit(page, { Password: "a child's guess" }, "Continue");
  await expect(text(page, "That isn't your password")).toBeVisible();
  await submit(page, { Password: PASSWORD }, "Continue");
  await enterPin(page.getByRole("dialog"), "13571357");

  await button(page, "Child view").click();
  await button(page, "Grown-ups").click();
  await enterPin(page);
  await expect(text(page, "That's not it")).toBeVisible();
  await enterPin(page, "1357");
  await expect(parentTabs(page)).toBeVisible();
});

test("with the password forgotten too, a mailed code resets both", async ({
  server,
  openDevice,
}) => {
  const family = await familyWithPassword(server);
  const page = await openDevice(family, "/parent", LOCKED);
  await button(page, "Forgotten the PIN?").click();
  await button(page, "Forgotten your password?").click();
  await button(page, "E-mail me a code").click();
  const code = await mailedCode(server, family.email);
  await submit(
    page,
    { "Code from the e-mail": code, "New password": PASSWORD },
    "Set new password",
  );
  await enterPin(page.getByRole("dialog"), "13571357");
  await expect(parentTabs(page)).toBeVisible();
});

test("with no password, only the account's own Google identity resets the PIN", async ({
  server,
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent", LOCKED);
  await button(page, "Forgotten the PIN?").click();
  await button(page, "Continue with Google").click();
  await expect(text(page, "That isn't the account you sign in with")).toBeVisible();

  const { subject } = await server.store.accounts.find(family.session.user.uid);
  await page.addInitScript(`standInPerson = "${subject}"`);
  await page.reload();
  await button(page, "Forgotten the PIN?").click();
  await button(page, "Continue with Google").click();
  await enterPin(page.getByRole("dialog"), "13571357");
  await expect(parentTabs(page)).toBeVisible();
});

test("going Forward to the picker locks what the PIN had opened", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const page = await openDevice(family, "/parent/settings/sync", LOCKED);
  await button(page, "Close").click();
  await heading(page, "Who's here?").waitFor();
  await page.goBack();
  await enterPin(page);
  await expect(heading(page, "Sync")).toBeVisible();

  await page.goForward();
  await heading(page, "Who's here?").waitFor();
  await page.goBack();
  await expect(heading(page, "Grown-ups only")).toBeVisible();
  await expect(button(page, "Sync now")).toBeHidden();
});

test("five idle minutes lock, with no edit lost, except on a parent's own device", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const prepare = (context) => context.clock.install();
  const page = await openDevice(family, "/parent", { ...LOCKED, prepare });
  await enterPin(page);
  await openTab(page, "Settings");
  await button(page, "Change PIN").click();
  await enterPin(page, "97539753");
  await button(page, "Rename family").click();

  await page.clock.fastForward(4 * MINUTE_MS);
  await field(page, "Family name").press("End");
  await page.keyboard.type("ers");
  await page.clock.fastForward(4 * MINUTE_MS);
  await expect(field(page, "Family name")).toBeVisible();

  await page.clock.fastForward(MINUTE_MS);
  await expect(heading(page, "Who's here?")).toBeVisible();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await button(page, "Grown-ups").click();
  await enterPin(page, "9753");
  await expect(field(page, "Family name")).toHaveValue("Testers");
  await button(page, "Save").click();

  await page.getByRole("switch", { name: "A parent's own device" }).click();
  await page.clock.fastForward(60 * MINUTE_MS);
  await page.reload();
  await expect(heading(page, "Testers")).toBeVisible();
});
