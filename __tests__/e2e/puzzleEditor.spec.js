import { addPicturePuzzle } from "../../dev/demo/puzzles.js";
import { button, cutApi, enterPin, heading, restoreApi, text } from "../../test/browser/actions.js";
import { expect, test } from "../../test/browser/fixtures.js";
import {
  addUnlockedPuzzle,
  choosePhoto,
  findPiece,
  loosePieces,
  middleOf,
} from "../../test/browser/jigsaw.js";
import { fingersOf, mouseOf } from "../../test/browser/pointers.js";
import {
  ORIENTATIONS,
  photoTakenIn,
  plainImage,
  quarteredPhoto,
  quarteredSvg,
  QUARTERS,
  quartersOf,
} from "../../test/testPhotos.js";

const [RED, GREEN, BLUE, YELLOW] = QUARTERS;
const cropper = (page) => page.getByRole("img", { name: /^The photo, with the square/ });

async function beginPuzzle(page, photo, file) {
  await button(page, "Add puzzle").click();
  await choosePhoto(page, photo, file);
  await cropper(page).waitFor();
}

async function takePhoto(page, buffer) {
  const opening = page.waitForEvent("filechooser");
  // A press too soon after the last is taken as half of a double tap.
  await expect(async () => {
    await button(page, "Take a photo").click();
    expect(await page.locator("input[capture]").count()).toBe(1);
  }).toPass();
  await (await opening).setFiles({ name: "shot.jpg", mimeType: "image/jpeg", buffer });
}

/** Saves, and resolves to the quarters of the picture that the server then has. */
async function save(page, family) {
  await button(page, "Save").click();
  await expect(heading(page, "New puzzle")).toBeHidden();
  const [newest] = (await family.list("puzzles")).sort((a, b) => b.position - a.position);
  return quartersOf((await family.owner.get(newest.imagePath)).body);
}

test("acceptance check 10: a cropped photo is unlocked for 4 coins and put together", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  await family.giveCoins(ava, 10);
  const page = await openDevice(family, "/parent/shop");
  const mouse = mouseOf(page);

  await beginPuzzle(page, quarteredPhoto(1600, 1200));
  await button(page, "Turn").click();
  await button(page, "Zoom in").click({ clickCount: 4 });
  const middle = await middleOf(cropper(page));
  await mouse.drag({ ...middle, y: middle.y - 100 }, { ...middle, y: middle.y + 200 });
  await page.getByRole("radio", { name: /^9 pieces/ }).click();
  await page.getByLabel("Price in coins", { exact: true }).fill("4");
  await page.getByLabel("Title").fill("Flags");
  expect(await quartersOf(await cropper(page).screenshot())).toEqual([BLUE, RED, BLUE, RED]);
  expect(await save(page, family)).toEqual([BLUE, RED, BLUE, RED]);

  await page.goto(`/child/${ava.id}/puzzles`);
  await button(page, "Locked puzzle, 4 coins").click();
  await button(page, "Unlock").dblclick();
  await expect(heading(page, "Flags")).toBeVisible();
  await button(page, "Close").click();
  await button(page, "Flags, 0 of 9 pieces placed").click();
  for (let left = 9; left > 0; left -= 1) {
    await expect(loosePieces(page)).toHaveCount(left);
    const { from, to, cell } = await findPiece(page, { pieces: 9 }, left - 1);
    await mouse.drag(from, { x: to.x + cell / 4, y: to.y - cell / 4 });
  }
  await expect(heading(page, "You did it!")).toBeVisible();
  await button(page, "Back").click();
  await expect(button(page, /^Flags, finished on/)).toBeVisible();
  await expect(button(page, /^6 coins/)).toBeVisible();

  await expect
    .poll(() => family.list("puzzleProgress"))
    .toMatchObject([{ completedAt: expect.any(String) }]);
  expect((await family.get("children", ava.id)).coinBalance).toBe(6);
  await page.goto("/parent/shop");
  await enterPin(page);
  await expect(text(page, "Finished by Ava")).toBeVisible();
});

test("a photo in each of the eight EXIF orientations is upright on a second device", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/shop");
  for (const orientation of ORIENTATIONS) {
    await beginPuzzle(page, photoTakenIn(orientation));
    expect(await quartersOf(await cropper(page).screenshot()), `${orientation}`).toEqual(QUARTERS);
    await save(page, family);
  }

  const second = await openDevice(family, "/parent/shop");
  const thumbnails = second.locator("img[src^='blob:']");
  await expect(thumbnails).toHaveCount(8);
  const photos = await thumbnails.evaluateAll((images) =>
    Promise.all(
      images.map(async ({ src }) => [...new Uint8Array(await (await fetch(src)).arrayBuffer())]),
    ),
  );
  for (const bytes of photos) expect(await quartersOf(Buffer.from(bytes))).toEqual(QUARTERS);
});

test("a file that is no photo gets a clear message, and odd photos work", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/shop", { hasTouch: true });
  const whole = await quarteredPhoto(900, 900);
  await button(page, "Add puzzle").click();
  await button(page, "Save").click();
  await expect(page.getByRole("alert")).toHaveText("Choose a photo first.");

  for (const [message, bytes, file] of [
    [/isn't a photo/, Buffer.from("Milk, eggs")],
    [/isn't a photo/, Buffer.from("Milk, eggs"), { name: "list.txt", mimeType: "text/plain" }],
    [/isn't a photo/, quarteredSvg(), { name: "flag.svg", mimeType: "image/svg+xml" }],
    [/damaged/, whole.subarray(0, whole.length / 2)],
    [/50 megapixels/, quarteredSvg(8000, 7000), { name: "huge.svg", mimeType: "image/svg+xml" }],
  ]) {
    await choosePhoto(page, whole);
    await expect(page.getByRole("alert")).toBeHidden();
    await choosePhoto(page, bytes, file);
    await expect(page.getByRole("alert")).toHaveText(message);
  }

  // The last good photo is still there, to be pinched and dragged to one corner.
  const [thumb, finger] = await fingersOf(page);
  const { x, y } = await middleOf(cropper(page));
  await thumb.down({ x: x - 10, y });
  await finger.drag({ x: x + 10, y }, { x: x + 50, y }, { x: x + 170, y });
  await thumb.up();
  for (let pull = 0; pull < 3; pull += 1)
    await finger.drag({ x: x + 150, y: y - 150 }, { x: x - 150, y: y + 150 });
  expect(await save(page, family)).toEqual([GREEN, GREEN, GREEN, GREEN]);

  await beginPuzzle(page, quarteredPhoto(6000, 600));
  await button(page, "Move the photo left").click({ clickCount: 6 });
  expect(await save(page, family)).toEqual([GREEN, GREEN, YELLOW, YELLOW]);

  const tinyAndClear = plainImage(2, 1, "#0000").png().toBuffer();
  await beginPuzzle(page, tinyAndClear, { name: "dot.png", mimeType: "image/png" });
  expect(await save(page, family)).toEqual(Array(4).fill("#fff"));
});

test("a camera that fails says so, costs no earlier photo, and can be tried again", async ({
  family,
  openDevice,
}) => {
  const page = await openDevice(family, "/parent/shop");
  await beginPuzzle(page, plainImage(600, 600, "#fff").jpeg().toBuffer());
  await takePhoto(page, Buffer.alloc(0));
  await expect(page.getByRole("alert")).toHaveText(
    "The camera didn't give a photo. Try again, or choose one that you have.",
  );
  await expect(cropper(page)).toBeVisible();

  await takePhoto(page, await quarteredPhoto());
  await expect(page.getByRole("alert")).toBeHidden();
  expect(await save(page, family)).toEqual(QUARTERS);
});

test("a photo picked offline is playable, survives a reload and a failed upload, and arrives", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  await family.giveCoins(ava, 10);
  const leo = await family.addChild({ name: "Leo" });
  await family.giveCoins(leo, 7);
  const page = await openDevice(family, "/parent/shop");
  await button(page, "Add puzzle").waitFor();

  await cutApi(page);
  await beginPuzzle(page, quarteredPhoto());
  await button(page, "Save").click();
  await expect(text(page, "The photo is waiting for a connection.")).toBeVisible();
  await button(page, "Done").click();
  await page.goto(`/child/${ava.id}/puzzles`);
  await button(page, /^Locked puzzle/).click();
  await button(page, "Unlock").click();
  await button(page, "Close").click();
  await button(page, /^Puzzle, 0 of 16/).click();
  await expect(loosePieces(page)).toHaveCount(16);

  await page.goto("/parent/shop");
  await enterPin(page);
  await page.route("**/image", (route) => route.fulfill({ status: 503 }));
  await restoreApi(page);
  await expect(text(page, /^The photo didn't upload/)).toBeVisible();
  const second = await openDevice(family, `/child/${leo.id}/puzzles`);
  await expect(heading(second, "No puzzles yet")).toBeVisible();

  await Promise.all([page.waitForRequest("**/image"), button(page, "Try again").click()]);
  const held = await new Promise((hold) => page.route("**/image", hold));
  await expect(page.getByRole("progressbar", { name: "Photo upload" })).toBeVisible();
  await held.continue();
  await button(second, "Locked puzzle, 10 coins, 3 more coins").click();
  await expect(button(second, "3 more coins")).toBeDisabled();
});

test("an unlocked cut is fixed, a third puzzle is read-only without premium, and deleting removes the image", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const first = await addUnlockedPuzzle(family, ava, { title: "First" });
  await family.addPuzzle({ title: "Second" });
  const third = await addPicturePuzzle(family, "farm", { title: "Third" });
  await family.setPremium("2026-06-01T00:00:00.000Z");
  const page = await openDevice(family, "/parent/shop");

  await button(page, /^First.*Unlocked by Ava/).click();
  await expect(page.getByRole("radio", { name: /^25 pieces/ })).toBeDisabled();
  await button(page, "Increase Price in coins").click();
  await button(page, "Save").click();
  await expect.poll(() => family.get("puzzles", first.id)).toMatchObject({ price: 5, pieces: 9 });

  await button(page, "Add puzzle").click();
  await expect(heading(page, "Pennywren Premium")).toBeVisible();
  await button(page, "Close").click();

  await button(page, /^Third.*read-only/).click();
  await button(page, "Delete puzzle").waitFor();
  await expect(button(page, "Save")).toBeHidden();
  await button(page, "Delete puzzle").click();
  await button(page, "Delete").click();
  await expect.poll(async () => (await family.owner.get(third.imagePath)).status).toBe(404);

  // A puzzle whose photo never left another device can be given one here.
  await expect(text(page, /^Waiting for the photo/)).toBeVisible();
  await button(page, /^Second/).click();
  await choosePhoto(page, quarteredPhoto());
  await cropper(page).waitFor();
  await button(page, "Save").click();
  await expect
    .poll(async () => (await family.list("puzzles")).filter(({ imagePath }) => imagePath))
    .toHaveLength(2);
});
