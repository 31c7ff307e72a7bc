import { beforeEach, expect, jest, test } from "@jest/globals";

import { createNodeDevice, OFFLINE } from "../../test/nodeDevice.js";
import { createServerFamily } from "../../test/serverFamily.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();
let device;

beforeEach(async () => {
  server.clock.set("2027-01-04T07:20:05.000Z");
  device = await createNodeDevice(server, await createServerFamily(server));
});

test("the minute of the last sync outlives a restart and a failed try", async () => {
  server.clock.set("2027-01-04T07:22:05.000Z");
  await device.sync();

  server.clock.set("2027-01-04T07:25:05.000Z");
  device.network = OFFLINE;
  await device.restart();
  await expect(device.sync()).rejects.toMatchObject({ code: "offline" });
  expect(device.open().remembered.getState().lastSyncedAt).toBe("2027-01-04T07:22:00.000Z");
});

test("another empty poll in that minute writes nothing and tells no screen", async () => {
  const notice = jest.fn();
  device.disk.keyValue.beforeWrite = notice;
  device.open().store.subscribe(notice);
  device.open().remembered.subscribe(notice);

  server.clock.set("2027-01-04T07:20:07.000Z");
  await device.sync();
  expect(notice).not.toHaveBeenCalled();
});

test("a poll answered after a sign-out leaves nothing on the device", async () => {
  server.clock.set("2027-01-04T07:22:05.000Z");
  device.network = async (request, deliver) => {
    device.network = null;
    const answer = await deliver(request);
    await device.session.signOut();
    return answer;
  };

  await device.sync();
  expect((await device.disk.keyValue.getAllKeys()).join()).not.toContain("family.");
});
