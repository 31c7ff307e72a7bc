import { randomUUID } from "node:crypto";
import { readdir } from "node:fs/promises";
import path from "node:path";
import { beforeEach, expect, test } from "@jest/globals";
import sharp from "sharp";
import { LIMITS } from "../../domain/limits.js";
import { apiClient, newCoParent, newFamily } from "../../test/apiClient.js";
import { serverForTests } from "../../test/serverForTests.js";
import {
  ORIENTATIONS,
  photoTakenIn,
  plainImage,
  quarteredPhoto,
  quarteredSvg,
  QUARTERS,
  quartersOf,
} from "../../test/testPhotos.js";

const server = serverForTests();
let family;
let puzzle;

beforeEach(async () => {
  family = await newFamily(server);
  puzzle = await family.addPuzzle();
});

async function store(bytes) {
  const { body } = await family.upload(puzzle.id, await bytes);
  return (await family.get(body.imagePath)).body;
}

test.each(ORIENTATIONS)("a photo in orientation %i comes out upright", async (orientation) => {
  expect(await quartersOf(await store(photoTakenIn(orientation)))).toEqual(QUARTERS);
});

test("no metadata survives, such as where the photo was taken", async () => {
  const gps = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } };
  const tagged = await sharp(quarteredSvg(2000, 1500)).withExif(gps).jpeg().toBuffer();
  expect((await sharp(tagged).metadata()).exif).toBeDefined();

  const stored = await sharp(await store(tagged)).metadata();
  expect(stored).toMatchObject({ format: "jpeg", width: 1200, height: 1200 });
  expect([stored.exif, stored.xmp, stored.icc]).toEqual([undefined, undefined, undefined]);
});

test.each([
  [
    "the middle of a panorama",
    plainImage(400, 400, "#0f0").extend({ left: 2800, right: 2800, background: "#f00" }).webp(),
    400,
    "#0f0",
  ],
  ["a single pixel", plainImage(1, 1, "#f00").png(), 1, "#f00"],
  ["a transparent PNG, on white", plainImage(50, 80, "#0000").png(), 50, "#fff"],
])("%s is stored", async (_, image, side, color) => {
  const stored = await store(image.toBuffer());
  expect(await sharp(stored).metadata()).toMatchObject({ width: side, height: side });
  expect(await quartersOf(stored)).toEqual(Array(4).fill(color));
});

test.each([
  ["a text file named .jpg", () => "Dear diary", 400, "bad_image"],
  ["an empty file", () => "", 400, "bad_image"],
  ["a cut-off JPEG", async () => (await quarteredPhoto()).subarray(0, -300), 400, "bad_image"],
  [
    "a tall JPEG cut off below its middle",
    async () => (await sharp(quarteredSvg(200, 2000)).jpeg().toBuffer()).subarray(0, -200),
    400,
    "bad_image",
  ],
  ["an SVG", () => quarteredSvg(100, 100), 400, "bad_image"],
  ["a file over 10 MB", () => Buffer.alloc(LIMITS.imageBytes + 1), 413, "image_too_large"],
  [
    "a picture over 50 megapixels",
    () => plainImage(7100, 7100, "#000").jpeg({ optimiseCoding: false }).toBuffer(),
    413,
    "image_too_large",
  ],
])("%s is refused", async (_, make, status, code) => {
  expect(await family.upload(puzzle.id, await make())).toMatchObject({ status, code });
  expect(await family.records("puzzles")).toMatchObject([{ imagePath: null }]);
});

test("a form without the image field, or cut short, is refused", async () => {
  expect((await family.upload(puzzle.id, await quarteredPhoto(), "photo")).code).toBe("bad_image");
  const headers = { "Content-Type": "multipart/form-data; boundary=x" };
  const cut = await family.request(
    "POST",
    `/puzzles/${puzzle.id}/image`,
    Buffer.from("--x\r\n"),
    headers,
  );
  expect(cut.code).toBe("bad_image");
});

test("a picture is served to its own family only", async () => {
  const { imagePath } = (await family.upload(puzzle.id, await quarteredPhoto())).body;
  const [coParent, stranger] = [await newCoParent(server, family), await newFamily(server)];

  expect(await coParent.records("puzzles")).toMatchObject([{ imagePath }]);
  expect((await coParent.get(imagePath)).headers.get("Content-Type")).toBe("image/jpeg");
  expect((await stranger.get(imagePath)).status).toBe(404);
  expect((await apiClient(server).get(imagePath)).status).toBe(401);
  expect((await stranger.upload(puzzle.id, await quarteredPhoto())).status).toBe(404);
});

test("no file outlives its use", async () => {
  const files = () => readdir(path.join(server.mediaDir, family.familyId));
  await Promise.all(
    [puzzle.id, puzzle.id, randomUUID()].map(async (id) =>
      family.upload(id, await quarteredPhoto()),
    ),
  );
  const [{ imagePath }] = await family.records("puzzles");
  expect(await files()).toEqual([path.basename(imagePath)]);

  await family.run("puzzle.delete", { id: puzzle.id });
  expect((await family.upload(puzzle.id, await quarteredPhoto())).status).toBe(404);
  expect(await files()).toEqual([]);
});

test("a read-only puzzle takes its first picture, but not another", async () => {
  await family.post("/dev/premium", { until: "2027-01-05T00:00:00Z" });
  await family.addPuzzle();
  const third = await family.addPuzzle();
  server.passDays(1);

  const upload = async () => (await family.upload(third.id, await quarteredPhoto())).status;
  expect([await upload(), await upload()]).toEqual([200, 402]);
});
