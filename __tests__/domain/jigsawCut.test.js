import { expect, test } from "@jest/globals";
import fc from "fast-check";

import { CELL, cutPuzzle, OVERHANG } from "../../domain/jigsaw/cut.js";
import { PIECE_COUNTS } from "../../domain/limits.js";

const STEPS = [1, 2, 3, 4, 5, 6, 7, 8].map((step) => step / 8);

function forAnyCut(check, numRuns) {
  const holds = fc.property(fc.uuid(), fc.constantFrom(...PIECE_COUNTS), (seed, count) =>
    check(cutPuzzle(seed, count)),
  );
  fc.assert(holds, { seed: 20270104, numRuns });
}

/** The path as it is drawn, flattened to a polygon. */
function outlineOf({ path }) {
  const numbers = path.match(/-?[\d.]+/g).map(Number);
  const outline = [numbers.slice(0, 2)];
  for (let at = 0; at + 2 < numbers.length; at += 6) {
    for (const t of STEPS) {
      const weights = [(1 - t) ** 3, 3 * t * (1 - t) ** 2, 3 * t ** 2 * (1 - t), t ** 3];
      const along = (axis) =>
        weights.reduce((sum, weight, i) => sum + weight * numbers[at + 2 * i + axis], 0);
      outline.push([along(0), along(1)]);
    }
  }
  return outline;
}

/** The stretches of the line at height `y` that lie inside an outline. */
function stretchesAt(y, outline) {
  const crossings = [];
  for (let i = 1; i < outline.length; i += 1) {
    const [[x1, y1], [x2, y2]] = [outline[i - 1], outline[i]];
    if (y1 < y !== y2 < y) crossings.push(x1 + ((y - y1) / (y2 - y1)) * (x2 - x1));
  }
  crossings.sort((a, b) => a - b);
  return crossings.flatMap((from, i) => (i % 2 ? [] : [{ from, to: crossings[i + 1] }]));
}

test("for any seed and size, the pieces cover the square with no gap or overlap", () => {
  forAnyCut(({ size, pieces }) => {
    const outlines = pieces.map(outlineOf);
    let worst = 0;
    for (let y = Math.SQRT1_2; y < size; y += 3) {
      const stretches = outlines.flatMap((outline) => stretchesAt(y, outline));
      let reached = 0;
      for (const { from, to } of [...stretches.sort((a, b) => a.from - b.from), { from: size }]) {
        worst = Math.max(worst, Math.abs(from - reached));
        reached = to;
      }
    }
    expect(worst).toBeLessThan(1e-6);
  }, 40);
});

test("every piece fits its canvas, and every seam has one tab", () => {
  forAnyCut(({ side, pieces }) => {
    const reaches = pieces.flatMap((piece) =>
      [piece.column, piece.row].flatMap((line, axis) => {
        const offsets = outlineOf(piece).map((point) => point[axis] - line * CELL);
        return [-Math.min(...offsets), Math.max(...offsets) - CELL];
      }),
    );
    expect(Math.max(...reaches)).toBeLessThan(OVERHANG);
    expect(reaches.filter((reach) => reach > CELL / 6)).toHaveLength(2 * side * (side - 1));
  }, 40);
});

test("a puzzle is always cut the same way, and no other is", () => {
  expect(cutPuzzle("beach", 16)).toEqual(cutPuzzle("beach", 16));
  expect(cutPuzzle("beach", 16).seams).not.toBe(cutPuzzle("farm", 16).seams);
});
