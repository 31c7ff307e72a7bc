import { newCoParent } from "../../test/apiClient.js";
import {
  familyWithPassword,
  field,
  nameFamily,
  parentTabs,
  signIn,
  storedText,
  submit,
  withoutFamily,
} from "../../test/browser/account.js";
import { button, cutApi, heading, openTab, restoreApi, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { choosePhoto } from "../../test/browser/jigsaw.js";
import { quarteredPhoto } from "../../test/testPhotos.js";

const DAY_MS = 24 * 60 * 60_000;

async function coParentOf(server, family) {
  const { accessToken, refreshToken, user } = await newCoParent(server, family.owner);
  return { session: { accessToken, refreshToken, user: { ...user, familyId: family.familyId } } };
}

test("signing out warns of unsent changes, then clears the device", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const page = await openDevice(family, "/parent/settings");
  await button(page, "Rename family").click();
  await cutApi(page);
  await submit(page, { "Family name": "The Night Owls" }, "Save");

  await button(page, "Sign out").click();
  await expect(page.getByRole("alert")).toContainText("1 change not sent yet");
  expect(await storedText(page)).toContain("The Night Owls");
  await button(page, "Sign out anyway").click();

  await expect(heading(page, "Pennywren")).toBeVisible();
  const left = await storedText(page);
  for (const trace of [family.familyId, ava.id, "The Night Owls", family.session.refreshToken]) {
    expect(left).not.toContain(trace);
  }
});

test("a photo that has yet to go up counts in the sign-out warning, also after a restart", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const page = await openDevice(family, "/parent/shop");
  await page.route("**/image", (route) => route.fulfill({ status: 503 }));
  await button(page, "Add puzzle").click();
  await choosePhoto(page, quarteredPhoto());
  await button(page, "Turn").waitFor();
  await button(page, "Save").click();
  await expect.poll(() => family.list("puzzles")).toHaveLength(1);
  await expect.poll(() => storedText(page)).not.toContain(".outbox.");

  await page.goto("/parent");
  await openTab(page, "Settings");
  await button(page, "Sign out").click();
  const sheet = page.getByRole("dialog");
  await expect(sheet.getByRole("alert")).toContainText("1 change not sent yet");

  await page.unroute("**/image");
  await button(sheet, "Sign out").waitFor();
  await expect(sheet.getByRole("alert")).toHaveCount(0);
});

test("a co-parent who deletes their account clears their device, and the family stays", async ({
  server,
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const coParent = await coParentOf(server, family);
  const owner = await openDevice(family, "/parent/settings/parents");
  const page = await openDevice(coParent, "/parent/settings");
  await expect(button(owner, /^Remove /)).toBeVisible();

  await button(page, "Delete account").click();
  await expect(text(page, "The family keeps everything")).toBeVisible();
  expect(await storedText(page)).toContain(ava.id);
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await button(page, "Delete for good").click();

  await expect(heading(page, "Pennywren")).toBeVisible();
  const left = await storedText(page);
  for (const trace of [family.familyId, ava.id, coParent.session.refreshToken]) {
    expect(left).not.toContain(trace);
  }
  expect(await server.store.accounts.find(coParent.session.user.uid)).toBeUndefined();
  await expect(button(owner, /^Remove /)).toHaveCount(0);
  expect(await family.list("children")).toMatchObject([{ id: ava.id }]);
});

test("the owner's deletion clears their other device and a co-parent's", async ({
  server,
  family,
  openDevice,
}) => {
  await family.addChild();
  const coParent = await openDevice(await coParentOf(server, family));
  const tablet = await openDevice(family, "/who");
  const phone = await openDevice(family, "/parent/settings");
  await expect(parentTabs(coParent)).toBeVisible();
  await expect(button(tablet, /^Ava/)).toBeVisible();

  await button(phone, "Delete account").click();
  await expect(text(phone, "the whole family goes with it")).toBeVisible();
  await expect(button(phone, "Delete for good")).toBeDisabled();
  await field(phone, "Type DELETE to confirm").fill("delete ");
  await button(phone, "Delete for good").click();

  await expect(heading(phone, "Pennywren")).toBeVisible();
  await expect(text(tablet, "This account has been deleted")).toBeVisible();
  await expect(text(coParent, "You are no longer in that family")).toBeVisible();
  for (const page of [phone, tablet, coParent]) {
    expect(await storedText(page)).not.toContain(family.familyId);
  }
});

test("an account can be deleted half way through Setup", async ({ server, openDevice }) => {
  const parent = await withoutFamily(server);
  const page = await openDevice(parent);
  await nameFamily(page, "The Night Owls");
  await button(page, "Back").click();
  await button(page, "Delete account").click();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await button(page, "Delete for good").click();

  await expect(heading(page, "Pennywren")).toBeVisible();
  expect(await server.store.accounts.find(parent.session.user.uid)).toBeUndefined();
  expect(await storedText(page)).not.toContain("The Night Owls");
});

test("routines done offline on two days outlive dead tokens", async ({ server, openDevice }) => {
  server.clock.set("2027-01-04T07:20:00.000Z");
  const family = await familyWithPassword(server);
  const ava = await family.addChild();
  await family.addRoutine(ava, { steps: [["Get dressed", "👕"]] });
  const prepare = (context) => context.clock.install();
  const page = await openDevice(family, `/child/${ava.id}`, { prepare });
  await button(page, /^Morning/).waitFor();

  await cutApi(page);
  for (const daysUntilNext of [1, 2]) {
    await button(page, /^Morning/).click();
    await page.getByRole("checkbox", { name: "Get dressed" }).click();
    await button(page, "I'm done!").click();
    await button(page, "Back to my day").click();
    await page.clock.fastForward(daysUntilNext * DAY_MS);
  }

  server.clock.set("2027-01-07T07:30:00.000Z");
  await server.store.sessions.endAll(family.session.user.uid);
  await restoreApi(page);
  await page.clock.fastForward(5000);
  await expect(text(page, "You were signed out")).toBeVisible();
  await button(page, "Sign in").click();
  await signIn(page, family.email);

  const runs = async () =>
    (await family.list("runs")).map((run) => `${run.date} ${run.status}`).sort();
  await expect.poll(runs).toEqual(["2027-01-04 submitted", "2027-01-05 submitted"]);
});
