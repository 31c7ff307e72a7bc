import { expect } from "@playwright/test";

import { addPicturePuzzle, playPuzzle } from "../../dev/demo/puzzles.js";
import { button } from "./actions.js";

/** A puzzle that `child` has unlocked and placed some pieces of, with the `path` of its screen. */
export async function addUnlockedPuzzle(family, child, { placed = [], ...fields }) {
  const puzzle = await addPicturePuzzle(family, "camp", fields);
  await family.giveCoins(child, puzzle.price);
  await playPuzzle(family, child, puzzle, placed);
  return { ...puzzle, path: `/child/${child.id}/puzzle/${puzzle.id}` };
}

export async function choosePhoto(
  page,
  buffer,
  { name = "photo.jpg", mimeType = "image/jpeg" } = {},
) {
  let chooser;
  page.once("filechooser", (opened) => (chooser = opened));
  // A press too soon after the last is taken as half of a double tap.
  await expect(async () => {
    await button(page, /^Choose (a photo|another)$/).click();
    expect(await page.getByTestId("file-input").count()).toBe(1);
  }).toPass();
  await expect.poll(() => chooser).toBeDefined();
  await chooser.setFiles({ name, mimeType, buffer: await buffer });
}

export function loosePieces(page) {
  return button(page, /^Piece for row/);
}

export function placedCount(page, placed) {
  return page.getByRole("img", { name: new RegExp(`^${placed} of \\d+ pieces placed`) });
}

export async function middleOf(locator) {
  const { x, y, width, height } = await locator.boundingBox();
  return { x: x + width / 2, y: y + height / 2 };
}

/** A piece in the tray once it lies still: its slot, its picture, where it is and where it goes. */
export async function findPiece(page, { pieces }, position = 0) {
  const side = Math.sqrt(pieces);
  const name = await loosePieces(page).nth(position).getAttribute("aria-label");
  const [row, column] = name.match(/\d+/g).map((number) => number - 1);
  const slot = button(page, name);
  await slot.click({ trial: true });
  const { x, y, width } = await page.getByTestId("board").boundingBox();
  const cell = width / side;
  const index = row * side + column;
  return {
    index,
    cell,
    slot,
    picture: page.getByTestId(`piece-${index}`),
    place: button(page, `Put it in row ${row + 1}, column ${column + 1}`),
    from: await middleOf(slot),
    to: { x: x + (column + 0.5) * cell, y: y + (row + 0.5) * cell },
  };
}
