import { expect, test } from "@jest/globals";
import fc from "fast-check";

import { centredCrop, cropSquare, slidBy, turned, zoomedTo } from "../../domain/jigsaw/crop.js";

test("a crop starts as the largest square in the middle", () => {
  const panorama = { width: 9000, height: 1000 };
  expect(cropSquare(panorama, centredCrop(panorama))).toEqual({
    originX: 4000,
    originY: 0,
    width: 1000,
    height: 1000,
  });
});

test.each([
  [0, { originX: 0, originY: 100 }],
  [1, { originX: 100, originY: 200 }],
  [2, { originX: 200, originY: 100 }],
  [3, { originX: 100, originY: 0 }],
])("after %i turns, dragging right shows the edge that is now on the left", (turns, origin) => {
  const photo = { width: 400, height: 400 };
  const crop = { ...centredCrop(photo), zoom: 2, turns };
  expect(cropSquare(photo, slidBy(photo, crop, 0.5, 0))).toMatchObject(origin);
});

test("no drag, zoom or turn takes the square outside the photo", () => {
  const pixels = fc.integer({ min: 1, max: 9000 });
  const amount = fc.double({ min: -6, max: 6, noNaN: true });
  const moves = fc.array(fc.tuple(amount, amount, amount));
  const holds = fc.property(fc.record({ width: pixels, height: pixels }), moves, (photo, steps) => {
    const crop = steps.reduce(
      (before, [right, down, zoom]) =>
        turned(zoomedTo(photo, slidBy(photo, before, right, down), zoom)),
      centredCrop(photo),
    );
    const { originX, originY, width: side } = cropSquare(photo, crop);
    const margins = [originX, originY, photo.width - originX - side, photo.height - originY - side];
    expect(side).toBeGreaterThan(0);
    expect(Math.min(...margins)).toBeGreaterThanOrEqual(0);
  });
  fc.assert(holds, { seed: 20270104, numRuns: 200 });
});
