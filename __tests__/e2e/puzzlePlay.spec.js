import { addPicturePuzzle } from "../../dev/demo/puzzles.js";
import { button, cutApi, heading, restoreApi } from "../../test/browser/actions.js";
import { SIZES } from "../../test/browser/device.js";
import { expect, test } from "../../test/browser/fixtures.js";
import { addUnlockedPuzzle, findPiece, middleOf, placedCount } from "../../test/browser/jigsaw.js";
import { fingersOf, mouseOf } from "../../test/browser/pointers.js";
import { resize } from "../../test/browser/tour.js";

function expectAt(locator, { x, y }) {
  return expect
    .poll(() => middleOf(locator))
    .toEqual({ x: expect.closeTo(x, -1), y: expect.closeTo(y, -1) });
}

test("acceptance check 10: by touch, resumed on a second device, and played again for free", async ({
  family,
  openDevice,
}) => {
  const puzzle = await addUnlockedPuzzle(family, await family.addChild(), { pieces: 9 });
  const progress = async () => (await family.list("puzzleProgress"))[0];

  async function openTable(viewport) {
    const page = await openDevice(family, puzzle.path, { hasTouch: true, viewport });
    const [finger] = await fingersOf(page);
    async function place(...positions) {
      for (const position of positions) {
        const { from, to, slot } = await findPiece(page, puzzle, position);
        await finger.drag(from, to);
        await expect(slot).toHaveCount(0);
      }
    }
    return { page, place };
  }

  const phone = await openTable(SIZES.phone);
  await phone.place(8, 7, 6);
  const tablet = await openTable(SIZES.wide);
  await expect(placedCount(tablet.page, 3)).toBeVisible();

  await cutApi(phone.page);
  await phone.page.reload();
  await phone.place(0);
  await tablet.place(5, 4, 3);
  await restoreApi(phone.page);
  await expect(placedCount(phone.page, 7)).toBeVisible();
  await expect(placedCount(tablet.page, 7)).toBeVisible();
  await tablet.place(1, 0);
  await expect(heading(tablet.page, "You did it!")).toBeVisible();
  await expect.poll(progress).toMatchObject({ completedAt: expect.any(String) });

  const { completedAt } = await progress();
  await button(tablet.page, "Play again").tap();
  await tablet.place(0);
  await expect
    .poll(progress)
    .toMatchObject({ round: 1, completedAt, placedPieces: [expect.any(Number)] });
  expect(await family.list("purchases")).toHaveLength(1);
});

test("a photo that can't be read at one go still shows after a reload with no network", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  await addPicturePuzzle(family, "farm", { price: 4 });
  await addPicturePuzzle(family, "camp", { price: 6 });
  const page = await openDevice(family, `/child/${ava.id}/puzzles`);
  const cards = button(page, /^Locked puzzle/);
  await expect(cards).toHaveCount(2);

  await cutApi(page);
  await page.addInitScript(failFirstPhotoRead);
  await page.reload();
  await expect(cards).toHaveCount(2);
});

function failFirstPhotoRead() {
  const { get } = IDBObjectStore.prototype;
  IDBObjectStore.prototype.get = function failOnce(name) {
    if (!name.includes(".photo.")) return get.call(this, name);
    IDBObjectStore.prototype.get = get;
    throw new DOMException("The database is busy.", "UnknownError");
  };
}

test("25 pieces on a small phone: scrolling, a palm, a drop off the screen and a rotation lose nothing", async ({
  family,
  openDevice,
}) => {
  const puzzle = await addUnlockedPuzzle(family, await family.addChild(), { pieces: 25 });
  const page = await openDevice(family, puzzle.path, { hasTouch: true, viewport: SIZES.small });
  const [finger, palm, thumb] = await fingersOf(page);

  const first = await findPiece(page, puzzle);
  const board = await middleOf(page.getByTestId("board"));
  await palm.down({ x: 300, y: 340 });
  await finger.down(first.from);
  await finger.moveTo(board);
  await expectAt(first.picture, board);
  await thumb.drag({ ...board, x: board.x + 10 }, { x: 40, y: 100 });
  await expectAt(first.picture, board);
  await finger.moveTo(first.to);
  await finger.up();
  await expect(placedCount(page, 1)).toBeVisible();
  await palm.up();

  const second = await findPiece(page, puzzle, 1);
  await finger.drag(second.from, { ...second.to, y: second.to.y - second.cell * 0.6 });
  await expectAt(second.picture, second.from);
  const mouse = mouseOf(page);
  const offScreen = { x: 600, y: -200 };
  await mouse.down(second.from);
  await mouse.moveTo(offScreen);
  await expectAt(second.picture, offScreen);
  await mouse.up();
  await expectAt(second.picture, second.from);

  // One stroke scrolls the tray, then turns and takes the piece.
  const third = await findPiece(page, puzzle, 2);
  await finger.drag(third.from, { ...third.from, x: third.from.x - 160 }, third.to);
  await expect(placedCount(page, 2)).toBeVisible();
  expect((await middleOf(second.picture)).x).toBeLessThan(second.from.x - 60);

  await resize(page, { width: 568, height: 320 });
  await expect(placedCount(page, 2)).toBeVisible();
  const reached = await page.evaluateHandle(collectPiecesInReach);
  await expect(async () => {
    await button(page, "More pieces").tap();
    expect(await reached.evaluate((names) => names.size)).toBe(23);
  }).toPass({ intervals: [100], timeout: 30_000 });
  expect(await page.evaluate(() => [scrollX, scrollY])).toEqual([0, 0]);
});

// Every piece that, in any frame from now on, is wholly on screen at a size that a child can hit.
function collectPiecesInReach() {
  const names = new Set();
  requestAnimationFrame(function look() {
    for (const slot of document.querySelectorAll("[aria-label^='Piece for']")) {
      const { left, top, right, bottom, width, height } = slot.getBoundingClientRect();
      const margin = Math.min(left, top, innerWidth - right, innerHeight - bottom);
      if (margin >= 0 && Math.min(width, height) >= 56) names.add(slot.ariaLabel);
    }
    requestAnimationFrame(look);
  });
  return names;
}

test("pieces are placed with no drag, a hint shows the way, and a sibling is two taps off", async ({
  family,
  openDevice,
}) => {
  const puzzle = await addUnlockedPuzzle(family, await family.addChild(), { pieces: 9 });
  const leo = await family.addChild({ name: "Leo" });
  const page = await openDevice(family, puzzle.path);

  await button(page, "Piece for row 1, column 2").press("Enter");
  await expect(button(page, "Put it in row 1, column 1")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(page.getByText("Not there. Try another place.")).toBeAttached();
  await page.keyboard.press("Tab");
  await page.keyboard.press("Enter");
  await expect.poll(() => family.list("puzzleProgress")).toMatchObject([{ placedPieces: [1] }]);

  await button(page, "Hint").click();
  const hint = await middleOf(page.getByTestId("hint"));
  await page.mouse.click(hint.x, hint.y);
  await expect(placedCount(page, 2)).toBeVisible();

  const ghost = page.getByTestId("board").locator("img[src^='blob:']");
  await expect(ghost).toHaveCount(1);
  await button(page, "Hide the picture").click();
  await expect(ghost).toHaveCount(0);
  await page.reload();
  await button(page, "Hide the outlines").click();
  await expect(button(page, "Show the picture and outlines")).toBeVisible();

  await button(page, /Ava/).click();
  await button(page, /^Leo/).click();
  await expect(page).toHaveURL(new RegExp(leo.id));
});
