import { randomUUID } from "node:crypto";
import { beforeEach, expect, test } from "@jest/globals";

import { createPhotoQueue } from "../../sync/photoQueue.js";
import { createFakePhotos } from "../../test/fakes/photos.js";
import { createNodeDevice, OFFLINE } from "../../test/nodeDevice.js";
import { createServerFamily } from "../../test/serverFamily.js";
import { serverForTests } from "../../test/serverForTests.js";
import { quarteredPhoto, QUARTERS, quartersOf } from "../../test/testPhotos.js";

const server = serverForTests();
let family, phone, queue;

beforeEach(async () => {
  family = await createServerFamily(server);
  phone = await createNodeDevice(server, family);
  queue = queueOn(phone);
});

function queueOn({ open, session, disk }) {
  return createPhotoQueue({
    family: open(),
    api: session.api,
    photos: createFakePhotos(disk.documents),
    newId: randomUUID,
    isSignedIn: () => Boolean(session.user()),
  });
}

async function makePuzzle(photo = quarteredPhoto()) {
  const id = randomUUID();
  await queue.add(id, await photo);
  await phone.send("puzzle.save", { id, pieces: 9, price: 4 });
  return id;
}

const photosOn = (device) => [...device.disk.documents.values.values()];
const hasArrived = async (id) => Boolean((await family.get("puzzles", id)).imagePath);
const forImages = (network) => (request, deliver) =>
  request.url.includes("/image") ? network(request, deliver) : deliver(request);

test("a photo picked offline survives a restart, waits for its puzzle and reaches another device", async () => {
  const id = await makePuzzle();
  await phone.restart();
  queue = queueOn(phone);
  await queue.work();
  expect(queue.album.getState().held).toHaveProperty([id]);
  expect(queue.uploads.getState()).toEqual({});

  await phone.sync();
  await queue.work();
  const tablet = await createNodeDevice(server, family);
  await queueOn(tablet).work();
  expect(await quartersOf(photosOn(tablet)[0])).toEqual(QUARTERS);

  await phone.sync();
  await queue.work();
  expect(photosOn(phone)).toEqual(photosOn(tablet));
});

test("a photo goes up once and comes down once", async () => {
  const methods = [];
  phone.network = forImages((request, deliver) => methods.push(request.method) && deliver(request));
  await makePuzzle();
  for (let round = 0; round < 3; round += 1) {
    await phone.sync();
    await Promise.all([queue.work(), queue.work()]);
  }
  await queueOn(phone).work();
  expect(methods).toEqual(["post", "get"]);
});

test("a failed upload holds up no other, and is tried again", async () => {
  const [older, newer] = [await makePuzzle(), await makePuzzle()];
  await phone.sync();
  phone.network = (request, deliver) =>
    request.url.includes(newer) ? OFFLINE() : deliver(request);
  await expect(queue.work()).rejects.toThrow("offline");
  expect(queue.uploads.getState()[newer].state).toBe("failed");
  expect([await hasArrived(older), await hasArrived(newer)]).toEqual([true, false]);

  phone.network = null;
  await queue.work();
  expect(await hasArrived(newer)).toBe(true);
});

test("a tick is synced while an upload hangs", async () => {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  const id = await makePuzzle();
  await phone.sync();
  await new Promise((hang) => {
    phone.network = forImages(() => new Promise(() => hang()));
    queue.work();
  });

  await phone.send("run.tick", { ...family.keyOf(morning, ava), stepId: morning.steps[0].id });
  await phone.sync();
  expect((await family.getRun(morning, ava)).checkedStepIds).toHaveLength(1);
  expect(queue.uploads.getState()[id].state).toBe("sending");
});

test("a photo that the server refuses is dropped with the reason, and another can follow", async () => {
  const id = await makePuzzle(Buffer.from("a shopping list"));
  await phone.sync();
  await queue.work();
  expect(queue.uploads.getState()[id]).toMatchObject({
    state: "refused",
    error: { code: "bad_image" },
  });
  expect(photosOn(phone)).toEqual([]);

  await queue.add(id, await quarteredPhoto());
  await queue.work();
  expect(await hasArrived(id)).toBe(true);
});

test("no photo outlives its puzzle, nor a puzzle that was never saved", async () => {
  await queue.add(randomUUID(), await quarteredPhoto());
  await phone.send("puzzle.delete", { id: await makePuzzle() });
  await queue.work();
  expect(photosOn(phone)).toHaveLength(1);

  await queueOn(phone).work();
  expect(photosOn(phone)).toEqual([]);
});

test("signing out erases the photos, even one that is on its way down", async () => {
  await makePuzzle();
  await phone.sync();
  await queue.work();
  await phone.sync();
  phone.network = forImages((request, deliver) =>
    deliver(request).finally(() => phone.session.signOut()),
  );
  await queue.work();
  expect(photosOn(phone)).toEqual([]);
});
