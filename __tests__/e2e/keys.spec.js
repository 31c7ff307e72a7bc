import { addEntry, giveDemoKey } from "../../dev/demo/diary.js";
import { createDemoFamily } from "../../dev/demo/index.js";
import { DEMO_LOGIN } from "../../dev/demo/login.js";
import { newParent } from "../../test/apiClient.js";
import { newEmail, PASSWORD, setUpFamily, signIn, storedText } from "../../test/browser/account.js";
import { button, cutApi, heading, openTab, restoreApi, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { breakStorage, mendStorage } from "../../test/browser/storage.js";

const LOCKED = "Locked – open on another device";
const BAD_CODE = "That code is wrong, used or expired.";
const NO_STORAGE = "This device's secure storage isn't answering.";
const NOTE = "Зубы done by 7 👩‍👧🎉";

const shownCode = (page) => page.getByTestId("key-code").textContent();

async function enterCode(page, code) {
  await page.getByLabel("Or type it").fill(code);
  await page.getByLabel("Or type it").press("Enter");
}

async function writeNote(page, words) {
  await button(page, "New note").click();
  await page.getByRole("textbox", { name: "Note" }).fill(words);
  await button(page, "Save").click();
  await expect(button(page, new RegExp(words))).toBeVisible();
}

test("a second browser is locked until a code is typed, which works once and for ten minutes", async ({
  server,
  family,
  openDevice,
}) => {
  const secrets = await giveDemoKey(family);
  await addEntry(family, null, { text: NOTE });
  const first = await openDevice({ ...family, secrets }, "/parent/keys");
  await button(first, "Show a code").click();
  const expired = await shownCode(first);
  server.clock.set(new Date(server.clock.now().getTime() + 11 * 60_000));

  const second = await openDevice(family, "/parent/notes");
  await expect(text(second, LOCKED)).toBeVisible();
  await expect(button(second, "New note")).toHaveCount(0);
  await button(second, "Unlock this device").click();
  await enterCode(second, expired);
  await expect(second.getByRole("alert")).toHaveText(BAD_CODE);

  await button(first, "Show a new code").click();
  const code = await shownCode(first);
  await enterCode(second, code.toLowerCase().replace(/\s/g, "-"));
  await expect(heading(second, "This device has the key")).toBeVisible();
  await button(second, "Back").click();
  await expect(text(second, NOTE)).toBeVisible();

  const third = await openDevice(family, "/parent/keys");
  await enterCode(third, code);
  await expect(third.getByRole("alert")).toHaveText(BAD_CODE);
});

test("the recovery code offered at the first entry opens it even after a new key was started", async ({
  family,
  openDevice,
}) => {
  const lost = await openDevice(family, "/parent/notes");
  await expect(heading(lost, "No notes yet")).toBeVisible();
  await expect(button(lost, "Get a recovery code")).toHaveCount(0);
  await writeNote(lost, NOTE);
  await button(lost, "Get a recovery code").click();
  await button(lost, "Make a recovery code").click();
  const code = await shownCode(lost);
  await button(lost, "I've kept it safe").click();

  const next = await openDevice(family, "/parent/notes");
  await button(next, "Unlock this device").click();
  await button(next, "Start a new key").click();
  await button(next, "Yes, start a new key").click();
  await expect(heading(next, "This device has the key")).toBeVisible();
  await button(next, "Back").click();
  await writeNote(next, "A fresh start");
  await expect(text(next, LOCKED)).toBeVisible();
  await expect(heading(lost, "This device needs the key")).toBeVisible();

  await button(next, new RegExp(LOCKED)).click();
  await button(next, "Unlock this device").click();
  await expect(text(next, "For an old key")).toBeVisible();
  await enterCode(next, code);
  await expect(text(next, "The code worked.")).toBeVisible();
  await next.goto("/parent/notes");
  await expect(text(next, NOTE)).toBeVisible();
  await expect(text(next, "A fresh start")).toBeVisible();
});

test("the key made at Family Setup leaves at sign-out and comes back at sign-in", async ({
  server,
  openDevice,
}) => {
  const email = newEmail();
  const { accessToken, refreshToken, user } = await newParent(server, {
    email,
    password: PASSWORD,
  });
  const page = await openDevice({ session: { accessToken, refreshToken, user } });
  await setUpFamily(page);
  await button(page, "Notes").click();
  await writeNote(page, NOTE);
  await expect.poll(() => storedText(page)).not.toContain(".outbox.");
  expect(await storedText(page)).toContain("familyKeys");

  await button(page, "Back").click();
  await openTab(page, "Settings");
  await button(page, "Sign out").click();
  await button(page.getByRole("dialog"), "Sign out").click();
  await expect.poll(() => storedText(page)).not.toContain("familyKeys");
  await button(page, "Sign in").click();
  await signIn(page, email);
  await button(page, "Notes").click();
  await expect(text(page, NOTE)).toBeVisible();
});

test("a key started offline seals nothing until the server has taken it", async ({
  family,
  openDevice,
}) => {
  await family.addChild();
  const page = await openDevice(family);
  await button(page, "Notes").waitFor();
  await cutApi(page);
  await button(page, "Notes").click();
  await expect(text(page, "A new key needs a connection, just once.")).toBeVisible();
  await expect(button(page, "New note")).toHaveCount(0);

  await restoreApi(page);
  await writeNote(page, NOTE);
});

test("a first key that cannot be stored is not started until a retry stores it", async ({
  family,
  openDevice,
}) => {
  const prepare = breakStorage("setItem", "proposedKey");
  const page = await openDevice(family, "/parent/notes", { prepare });
  await expect(text(page, NO_STORAGE)).toBeVisible();
  expect(await family.get("families", family.familyId)).toMatchObject({ keyCheck: null });

  await mendStorage(page);
  await button(page, "Try again").click();
  await writeNote(page, NOTE);
});

test("a new key that cannot be stored leaves the old one in force", async ({
  family,
  openDevice,
}) => {
  await giveDemoKey(family);
  const { keyCheck } = await family.get("families", family.familyId);
  const prepare = breakStorage("setItem", "proposedKey");
  const page = await openDevice(family, "/parent/keys", { prepare });
  await button(page, "Start a new key").click();
  await button(page, "Yes, start a new key").click();
  await expect(page.getByRole("dialog")).toContainText(NO_STORAGE);
  expect(await family.get("families", family.familyId)).toMatchObject({ keyCheck });
});

test("a code whose key cannot be stored says so, and is good for another try", async ({
  family,
  openDevice,
}) => {
  const first = await openDevice({ ...family, secrets: await giveDemoKey(family) }, "/parent/keys");
  await button(first, "Show a code").click();
  const code = await shownCode(first);

  const prepare = breakStorage("setItem", "familyKeys");
  const second = await openDevice(family, "/parent/keys", { prepare });
  await enterCode(second, code);
  await expect(second.getByRole("alert")).toHaveText(NO_STORAGE);

  await mendStorage(second);
  await enterCode(second, code);
  await expect(heading(second, "This device has the key")).toBeVisible();
});

test("the demo button opens the demo family's notes", async ({ server, openDevice }) => {
  if (!(await server.store.accounts.findByEmail(DEMO_LOGIN.email))) {
    await createDemoFamily(server, DEMO_LOGIN);
  }
  const page = await openDevice(null);
  await button(page, /Try the demo family/).click();
  await button(page, "Notes").click();
  await expect(text(page, "Laying clothes out")).toBeVisible();
});
