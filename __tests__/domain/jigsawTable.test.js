import { expect, test } from "@jest/globals";
import fc from "fast-check";

import { cutPuzzle } from "../../domain/jigsaw/cut.js";
import { dealPieces, pieceToHint } from "../../domain/jigsaw/play.js";
import { isWithinSnap, layTable } from "../../domain/jigsaw/table.js";
import {
  furthestScroll,
  isPullingOut,
  refilled,
  restingSpot,
  scrollShowing,
  slotAt,
} from "../../domain/jigsaw/tray.js";

const SEEDED = { seed: 20270104, numRuns: 100 };
const length = fc.integer({ min: 240, max: 1400 });

test("on any screen, every loose piece can be reached and is big enough for a small finger", () => {
  const count = fc.integer({ min: 1, max: 25 });
  const holds = fc.property(fc.record({ width: length, height: length, count }), (space) => {
    const { tray } = layTable({ ...space, side: 5 });
    expect(Math.min(tray.slotSize.width, tray.slotSize.height)).toBeGreaterThanOrEqual(80);

    for (let position = 0; position < space.count; position += 1) {
      const scroll = Math.min(scrollShowing(tray, position, 0), furthestScroll(tray, space.count));
      const { along, across } = slotAt(tray, position);
      const { x, y, share } = restingSpot(tray, along - scroll, across);
      expect(share).toBeGreaterThan(0.99);
      expect(x + tray.slotSize.width / 2).toBeLessThanOrEqual(space.width);
      expect(y + tray.slotSize.height / 2).toBeLessThanOrEqual(space.height);
    }
  });
  fc.assert(holds, SEEDED);
});

test.each([
  ["along the tray", { x: 100, y: 590 }, false],
  ["away from the board", { x: 200, y: 650 }, false],
  ["straight at the board", { x: 200, y: 590 }, true],
  ["at a far corner of the board", { x: 220, y: 590 }, true],
])("a finger that moves %s (to %j) takes the piece: %s", (_, to, takes) => {
  const from = { x: 200, y: 600 };
  const below = layTable({ width: 366, height: 700, side: 5, count: 25 }).tray;
  const beside = layTable({ width: 700, height: 366, side: 5, count: 25 }).tray;
  const turned = ({ x, y }) => ({ x: y, y: x });
  expect(isPullingOut(below, from, to)).toBe(takes);
  expect(isPullingOut(beside, turned(from), turned(to))).toBe(takes);
});

test("a piece snaps from 40% of a cell away, and no further", () => {
  expect(isWithinSnap({ x: 40, y: -40 }, { x: 0, y: 0 }, 100)).toBe(true);
  expect(isWithinSnap({ x: 0, y: 41 }, { x: 0, y: 0 }, 100)).toBe(false);
});

test("when pieces leave the tray, none is lost and only those at its end move", () => {
  const dealt = dealPieces({ id: "beach", pieces: 25 }, 0);
  const holds = fc.property(fc.subarray(dealt), (placed) => {
    const loose = refilled(dealt, placed);
    expect([...loose, ...placed].sort()).toEqual([...dealt].sort());
    expect(loose.every((piece, at) => piece === dealt[at] || placed.includes(dealt[at]))).toBe(
      true,
    );
  });
  fc.assert(holds, SEEDED);
});

test("each round is shuffled afresh", () => {
  const puzzle = { id: "beach", pieces: 16 };
  expect(dealPieces(puzzle, 1)).not.toEqual(dealPieces(puzzle, 0));
});

test("a hint starts at a corner, and then fills the most enclosed place", () => {
  const cut = cutPuzzle("beach", 9);
  expect(pieceToHint(cut, [4, 1, 3, 8, 5, 7, 0, 2, 6])).toBe(8);
  expect(pieceToHint(cut, [8, 7, 6, 1])).toBe(1);
});
