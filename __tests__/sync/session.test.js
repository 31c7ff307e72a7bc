import { expect, test } from "@jest/globals";

import { newCoParent, newLogin } from "../../test/apiClient.js";
import { createNodeDevice } from "../../test/nodeDevice.js";
import { createServerFamily } from "../../test/serverFamily.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();

async function spoilTokens(device, family, tokens) {
  await device.disk.secrets.setItem("session", JSON.stringify({ ...family.session, ...tokens }));
  await device.restart();
}

test("calls that meet an expired token share one refresh", async () => {
  const family = await createServerFamily(server);
  const device = await createNodeDevice(server, family);
  await spoilTokens(device, family, { accessToken: "expired" });
  const urls = [];
  device.network = (request, deliver) => {
    urls.push(request.url);
    return deliver(request);
  };

  await Promise.all([device.sync(), device.session.api.get("/account")]);
  expect(urls.filter((url) => url === "/auth/refresh")).toHaveLength(1);
});

test("a damaged session opens signed out, and unsent changes outlast it", async () => {
  const login = newLogin();
  const family = await createServerFamily(server, login);
  const device = await createNodeDevice(server, family);
  await device.send("family.update", { name: "Renamed offline" });
  await device.disk.secrets.setItem("session", '{"accessTo');
  await device.restart();
  expect(device.account.getState().user).toBeNull();

  await device.session.signIn("/auth/login", login);
  await device.sync();
  expect(await family.get("families", family.familyId)).toMatchObject({ name: "Renamed offline" });
});

test("a forced sign-out keeps unsent changes, for that account alone", async () => {
  const [login, otherLogin] = [newLogin(), newLogin()];
  const family = await createServerFamily(server, login);
  const other = await createServerFamily(server, otherLogin);
  const device = await createNodeDevice(server, family);
  await device.send("family.update", { name: "Renamed offline" });
  await spoilTokens(device, family, { accessToken: "expired" });
  await server.store.sessions.endAll(family.session.user.uid);

  await expect(device.sync()).rejects.toMatchObject({ code: "session_ended" });
  expect(device.account.getState()).toEqual({ user: null, family: null, endedBy: "session_ended" });

  for (const credentials of [otherLogin, login]) {
    await device.session.signIn("/auth/login", credentials);
    await device.sync();
    await device.session.signOut();
  }
  expect((await other.get("families", other.familyId)).name).toBe("Test");
  expect((await family.get("families", family.familyId)).name).toBe("Renamed offline");
  expect((await device.disk.keyValue.getAllKeys()).join()).not.toContain("family.");
});

test("a device in child mode signs out when its parent is removed from the family", async () => {
  const family = await createServerFamily(server);
  const { accessToken, refreshToken, user } = await newCoParent(server, family.owner);
  const session = { accessToken, refreshToken, user: { ...user, familyId: family.familyId } };
  const tablet = await createNodeDevice(server, { session });
  await tablet.preferences.save({ isChildMode: true });

  await family.owner.delete(`/family/parents/${user.uid}`);
  await expect(tablet.sync()).rejects.toMatchObject({ code: "no_family" });
  expect(tablet.account.getState().user).toBeNull();
  expect(await tablet.disk.secrets.getItem("session")).toBeNull();
});
