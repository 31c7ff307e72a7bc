import { familyWithPassword, parentTabs, signIn, storedText } from "../../test/browser/account.js";
import { button, enterPin, heading, openTab } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { breakStorage, mendStorage } from "../../test/browser/storage.js";

async function openSecondTab(page, path) {
  const second = await page.context().newPage();
  await second.goto(path);
  return second;
}

async function signOut(page) {
  await openTab(page, "Settings");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await heading(page, "Pennywren").waitFor();
}

test("Back leads neither to sign-in once signed in, nor to the family once signed out", async ({
  server,
  openDevice,
}) => {
  const { email } = await familyWithPassword(server);
  const page = await openDevice(null);
  await button(page, "Sign in").click();
  await signIn(page, email);
  await parentTabs(page).waitFor();
  await page.goBack();
  await expect(page).toHaveURL("/parent");

  await signOut(page);
  await page.goBack();
  await expect(page).toHaveURL("/welcome");
  await expect(heading(page, "Pennywren")).toBeVisible();
});

test("a tab takes the family back where it was, behind the PIN if a child has had it", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const first = await openDevice(family, "/parent/shop");
  await openTab(first, "Settings");
  await button(first, /^Sync/).click();
  const second = await openSecondTab(first, "/");
  await parentTabs(second).waitFor();
  await button(first, "Use it here").click();
  await expect(heading(first, "Sync")).toBeVisible();

  await button(second, "Use it here").click();
  await button(second, "Child view").click();
  await heading(second, "Who's here?").waitFor();
  await button(first, "Use it here").click();
  await enterPin(first);
  await expect(heading(first, "Sync")).toBeVisible();

  await button(second, "Use it here").click();
  await button(second, "Grown-ups").click();
  await expect(heading(second, "Grown-ups only")).toBeVisible();
});

test("a tab that lost the family stores no late answer, and follows a sign-out", async ({
  family,
  openDevice,
}) => {
  const first = await openDevice(family, "/parent/settings");
  await parentTabs(first).waitFor();
  const poll = await new Promise((hold) => first.route("**/sync*", hold, { times: 1 }));
  await family.addChild();
  const response = await poll.fetch();

  await signOut(await openSecondTab(first, "/"));
  await Promise.all([first.waitForEvent("requestfinished"), poll.fulfill({ response })]);
  await button(first, "Use it here").click();
  await expect(heading(first, "Pennywren")).toBeVisible();
  expect(await storedText(first)).not.toContain(family.familyId);
});

test("a start that cannot read its storage is retried, with no word of another tab", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/", { prepare: breakStorage("getItem", "device.") });
  await expect(heading(page, "Oops, we tripped")).toBeVisible();
  const shown = await page.evaluateHandle(() => {
    const texts = [];
    const observer = new MutationObserver(() => texts.push(document.body.innerText));
    observer.observe(document.body, { subtree: true, childList: true, characterData: true });
    return texts;
  });

  await mendStorage(page);
  await button(page, "Try again").click();
  await expect(parentTabs(page)).toBeVisible();
  expect((await shown.jsonValue()).join()).not.toContain("another tab");
});
