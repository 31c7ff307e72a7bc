import { apiClient } from "../../test/apiClient.js";
import {
  familyWithPassword,
  field,
  loseAnswer,
  mailedCode,
  nameFamily,
  newEmail,
  parentTabs,
  PASSWORD,
  setUpFamily,
  signIn,
  storedText,
  submit,
  withoutFamily,
} from "../../test/browser/account.js";
import { button, enterPin, heading, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";

test("acceptance check 1: a new family's Home shows Ava with no routines", async ({
  server,
  openDevice,
}) => {
  const parent = await withoutFamily(server);
  const page = await openDevice(parent, "/", { timezoneId: "America/Chicago" });
  await button(page, "Next").waitFor();
  await page.keyboard.press("Enter");
  await expect(text(page, "Fill this in.")).toBeVisible();
  await nameFamily(page, " Test ");

  await enterPin(page, "11112222");
  await expect(text(page, "Those didn't match")).toBeVisible();
  await enterPin(page, "13571357");
  await expect(field(page, "Name")).toBeFocused();
  await page.keyboard.type("Ava");
  await button(page, "Finish").click();

  await expect(button(page, /^Open Ava's page/)).toBeVisible();
  await expect(text(page, "No routines yet")).toBeVisible();
  const api = apiClient(server, parent.session);
  await expect.poll(() => api.records("children")).toMatchObject([{ name: "Ava" }]);
  expect(await api.records("families")).toMatchObject([
    { name: "Test", timeZone: "America/Chicago", weekStartsOn: 0 },
  ]);

  await button(page, "Child view").click();
  await button(page, "Grown-ups").click();
  await enterPin(page, "1357");
  await expect(parentTabs(page)).toBeVisible();
});

test("lost answers and a restart on the way in lose nothing", async ({ server, openDevice }) => {
  const email = newEmail();
  const page = await openDevice(null, "/", { locale: "en-GB" });
  await button(page, "Create your family").click();
  await submit(page, { "E-mail": "ava", Password: "short" }, "Create account");
  await expect(page.getByRole("alert")).toHaveText([/e-mail address/, /at least 8/]);

  await loseAnswer(page, "/auth/register");
  await submit(page, { "E-mail": email.toUpperCase(), Password: PASSWORD }, "Create account");
  await expect(text(page, "This needs a connection")).toBeVisible();
  await button(page, "Create account").click();

  await loseAnswer(page, "/family");
  await setUpFamily(page);
  await expect(text(page, "This needs a connection")).toBeVisible();
  await page.reload();
  await expect(field(page, "Name")).toHaveValue("Ava");
  await button(page, "Finish").click();
  await expect(parentTabs(page)).toBeVisible();

  const { body } = await apiClient(server).post("/auth/login", { email, password: PASSWORD });
  await expect
    .poll(async () => (await apiClient(server, body).sync()).changes)
    .toMatchObject({
      families: [{ name: "Test", weekStartsOn: 1 }],
      children: [{ name: "Ava" }],
      keyEnvelopes: [{ keyVersion: 1 }],
    });
});

for (const provider of ["Apple", "Google"]) {
  test(`${provider} leads through Setup to Home, and then straight there`, async ({
    openDevice,
  }) => {
    const person = crypto.randomUUID();
    const prepare = (context) => context.addInitScript(`standInPerson = "${person}"`);
    const first = await openDevice(null, "/register", { prepare });
    await button(first, `Continue with ${provider}`).click();
    await setUpFamily(first);
    await expect(button(first, /^Open Ava's page/)).toBeVisible();

    const second = await openDevice(null, "/sign-in", { prepare });
    await button(second, `Continue with ${provider}`).click();
    await expect(button(second, /^Open Ava's page/)).toBeVisible();
  });
}

test("a mailed code resets the password and signs other devices out", async ({
  server,
  openDevice,
}) => {
  const family = await familyWithPassword(server);
  const other = await openDevice(family);
  const page = await openDevice(null, "/sign-in");
  await signIn(page, family.email, "not the password");
  await expect(text(page, "That e-mail and password don't match")).toBeVisible();

  await button(page, "Forgotten your password?").click();
  await button(page, "E-mail me a code").click();
  const code = await mailedCode(server, family.email);

  const reset = (typed) =>
    submit(
      page,
      { "Code from the e-mail": typed, "New password": "a new password" },
      "Set new password",
    );
  await reset("CCCC-CCCC");
  await expect(text(page, "That code is wrong")).toBeVisible();
  await reset(code.toLowerCase().replace("-", " "));

  await expect(parentTabs(page)).toBeVisible();
  await expect(text(other, "You were signed out")).toBeVisible();
});

test("a co-parent is invited, joins from Welcome, is removed, and rejoins from Setup", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const email = newEmail();
  const owner = await openDevice(family, "/parent/settings/parents");
  async function invite() {
    await button(owner, "Make an invite code").click();
    return owner.getByTestId("invite-code").textContent();
  }

  const code = await invite();
  const guest = await openDevice(null);
  await button(guest, "Join with a code").click();
  await submit(guest, { "Invite code": ` ${code.toLowerCase()}` }, "Join");
  await submit(guest, { "E-mail": email, Password: PASSWORD }, "Create account");
  await expect(button(guest, /^Open Ava's page/)).toBeVisible();

  await button(owner, `Remove ${email}`).click();
  await button(owner, "Remove").click();
  await expect(text(owner, email)).toHaveCount(0);
  await expect(heading(guest, "Name your family")).toBeVisible();
  await expect(text(guest, "You are no longer in that family")).toBeVisible();
  expect(await storedText(guest)).not.toContain(ava.id);

  await button(guest, /^Join with a code/).click();
  await submit(guest, { "Invite code": code }, "Join");
  await expect(text(guest, "That code is wrong, used or expired")).toBeVisible();
  await submit(guest, { "Invite code": await invite() }, "Join");
  await expect(button(guest, /^Open Ava's page/)).toBeVisible();
});

test("an account that has a family is told that its invite code went unused", async ({
  server,
  openDevice,
}) => {
  const { email } = await familyWithPassword(server);
  const page = await openDevice(null, "/join");
  await submit(page, { "Invite code": "CCCC-CCCC" }, "Join");
  await button(page, "Sign in instead").click();
  await signIn(page, email);
  await expect(page.getByTestId("toast")).toContainText("the code wasn't used");
  await expect(parentTabs(page)).toBeVisible();
});
