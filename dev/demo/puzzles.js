import { demoPicture } from "./pictures/index.js";

const STARTED = [0, 1, 2, 4, 5, 8, 9, 12, 13];

/** Ava has one puzzle finished, one started and one locked. The gift leaves her balance as it was. */
export async function addDemoPuzzles(demo) {
  const { ava } = demo;
  const finished = await addPicturePuzzle(demo, "farm", {
    title: "On the farm",
    pieces: 9,
    price: 6,
  });
  const started = await addPicturePuzzle(demo, "beach", {
    title: "Beach day",
    pieces: 16,
    price: 10,
  });
  const locked = await addPicturePuzzle(demo, "camp", {
    title: "Camping night",
    pieces: 25,
    price: 12,
  });

  await demo.giveCoins(ava, finished.price + started.price, "A rainy-day treat");
  await playPuzzle(demo, ava, finished, [...Array(finished.pieces).keys()]);
  await playPuzzle(demo, ava, started, STARTED);
  return { puzzles: { finished, started, locked } };
}

export async function addPicturePuzzle(family, picture, fields) {
  const puzzle = await family.addPuzzle(fields);
  const { body } = await family.owner.upload(puzzle.id, await demoPicture(picture));
  if (body.error) throw new Error(`The picture was refused: ${body.error.message}`);
  return { ...puzzle, ...body };
}

/** Unlocks a puzzle for a child and places `pieces`. */
export async function playPuzzle(family, child, puzzle, pieces) {
  await family.unlock(child, puzzle);
  for (const piece of pieces) {
    await family.run("puzzle.place", { puzzleId: puzzle.id, childId: child.id, piece });
  }
}
