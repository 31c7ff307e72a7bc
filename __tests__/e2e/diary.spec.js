import { addEntry, giveDemoKey } from "../../dev/demo/diary.js";
import { storedText } from "../../test/browser/account.js";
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
import { breakStorage, mendStorage } from "../../test/browser/storage.js";

const diaryPage = (page) => page.getByRole("textbox", { name: "My page" });

test("acceptance check 11: a diary entry is stored, sent and kept only as ciphertext", async ({
  server,
  family,
  openDevice,
}) => {
  const words = "I hid the marmalade under my bed 🦊";
  const telltale = /marmalade|worried/i;
  const requests = [];
  const ava = await family.addChild();
  const leo = await family.addChild({ name: "Leo" });
  const page = await openDevice(family, `/child/${ava.id}/diary`, {
    prepare: (context) =>
      context.on("request", (sent) => requests.push(sent.url() + sent.postData())),
  });

  await button(page, "Write about it").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Pick a face or write a little first.");
  await page.getByRole("radio", { name: "Worried" }).click();
  await diaryPage(page).fill(words);
  await button(page, "Back").click();
  await expect(button(page, "Keep writing")).toBeVisible();
  const asDraft = await storedText(page);

  await cutApi(page);
  await page.reload();
  await button(page, "Keep writing").click();
  await expect(diaryPage(page)).toHaveValue(words);
  await expect(page.getByRole("radio", { name: "Worried" })).toBeChecked();
  await button(page, "Save").click();
  await expect(button(page, /marmalade/)).toBeVisible();
  const inOutbox = await storedText(page);

  await restoreApi(page);
  await expect.poll(() => storedText(page)).toContain("cache.entries.2027-01");
  const [{ ciphertext }] = await family.list("entries");
  const places = [await server.dump(), requests.join(), inOutbox, await storedText(page)];
  for (const place of places) expect(place).toContain(ciphertext);
  expect(asDraft).toContain("ciphertext");
  for (const place of [...places, asDraft, server.logLines.join(), atob(ciphertext)]) {
    expect(place).not.toMatch(telltale);
  }

  await page.goto(`/child/${leo.id}/diary`);
  await expect(text(page, "Your pages will go here")).toBeVisible();
});

test("a draft that the device has no room for says so, and can still be saved", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const prepare = breakStorage("setItem", ".drafts.");
  const page = await openDevice(family, `/child/${ava.id}/diary`, { prepare });
  await button(page, "Write about it").click();
  await diaryPage(page).fill("We saw a heron");
  await expect(page.getByRole("alert")).toContainText("This device is full, so save");
  await button(page, "Save").click();
  await expect.poll(() => family.list("entries")).toHaveLength(1);

  await mendStorage(page);
  await button(page, /We saw a heron/).click();
  await diaryPage(page).fill("We saw two herons");
  await expect(text(page, "Kept as a draft until you save.")).toBeVisible();
});

test("notes are edited and deleted, stay out of a child's view, and outlast one that is damaged", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const secrets = await giveDemoKey(family);
  const noteId = await addEntry(family, null, { text: "Book the dentist" });
  const damagedId = await addEntry(family, null, { text: "Lost words" });
  await family.run("entry.save", { id: damagedId, nonce: "AAAA" });
  await addEntry(family, ava, { text: "Ava's own page" });

  const page = await openDevice({ ...family, secrets }, "/parent/notes");
  await button(page, /Book the dentist/).click();
  await page.getByRole("textbox", { name: "Note" }).fill("Dentist booked");
  await page.getByLabel("Date").fill("2027-01-06");
  await button(page, "Save").click();
  await expect(button(page, /Yesterday.*Dentist booked/)).toBeVisible();
  await expect(page.getByText("Ava's own page")).toHaveCount(0);

  await button(page, /damaged and can't be opened/).click();
  await button(page, "Delete this entry").click();
  await button(page, "Delete").click();
  await expect.poll(() => family.get("entries", damagedId)).toBeUndefined();

  await page.goto(`/child/${ava.id}/entry/${noteId}`);
  await expect(button(page, "Take me home")).toBeVisible();
});

test("three secret pictures are asked for on each visit, and the PIN gets past them", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const page = await openDevice(family, `/parent/children/${ava.id}/edit`);
  async function tap(...pictures) {
    for (const picture of pictures) await button(page, picture).click();
  }

  await page.getByRole("switch", { name: "Secret pictures" }).click();
  await tap("rocket", "pizza", "rocket");
  await button(page, "Save").click();
  await expect
    .poll(() => family.get("children", ava.id))
    .toMatchObject({ pictureSecret: ["🚀", "🍕", "🚀"] });

  await page.goto(`/child/${ava.id}/shop`);
  await tap("pizza", "rocket", "rocket");
  await expect(text(page, "Not those ones")).toBeVisible();
  await tap("rocket", "pizza", "rocket");
  await expect(heading(page, "Shop")).toBeVisible();

  await button(page, /Ava/).click();
  await expect(heading(page, "Who's here?")).toBeVisible();
  await button(page, /^Ava/).click();
  for (let tries = 0; tries < 5; tries += 1) await tap("pizza", "pizza", "pizza");
  await page.reload();
  await expect(button(page, "rocket")).toBeDisabled();

  await button(page, "Ask a grown-up").click();
  await enterPin(page);
  await openTab(page, "Shop");
  await page.goto("/parent");
  await expect(heading(page, "Grown-ups only")).toBeVisible();
});
