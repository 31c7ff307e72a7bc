import { expect, test } from "@jest/globals";

import { claimKeys, offerKeys } from "../../services/keys/codes.js";
import { createFamilyKey, keyringOf } from "../../services/keys/keyring.js";
import { fingerprintOf } from "../../services/keys/sealing.js";
import { newLogin } from "../../test/apiClient.js";
import { createNodeDevice, OFFLINE, syncInTurn } from "../../test/nodeDevice.js";
import { createServerFamily } from "../../test/serverFamily.js";
import { serverForTests } from "../../test/serverForTests.js";

const server = serverForTests();

async function familyWithDevices(count) {
  const login = newLogin();
  const family = await createServerFamily(server, login);
  const devices = Array.from({ length: count }, () => createNodeDevice(server, family));
  return { login, devices: await Promise.all(devices) };
}

function keyring(device) {
  const { deviceId } = device.preferences.getState();
  return keyringOf({ secrets: device.disk.secrets, deviceId, family: device.open() });
}

async function propose(device, keyVersion = 2) {
  const keyCheck = await createFamilyKey(device.disk.secrets);
  await device.send("family.startKey", { keyVersion, keyCheck });
  return keyCheck;
}

async function startKey(device, keyVersion) {
  await propose(device, keyVersion);
  await device.sync();
  return keyring(device).gather();
}

async function passKeys(from, to) {
  const { code } = await offerKeys(from.session.api, await keyring(from).gather(), "device");
  return keyring(to).gather(await claimKeys(to.session.api, code));
}

async function signOut(device) {
  const left = keyring(device);
  await device.session.signOut();
  await left.forget();
}

async function signIn(device, login) {
  await device.session.signIn("/auth/login", login);
  await device.sync();
  return keyring(device).gather();
}

test("a key survives a lost answer and a restart", async () => {
  const {
    devices: [phone],
  } = await familyWithDevices(1);
  const keyCheck = await propose(phone);
  phone.network = (request, deliver) => deliver(request).then(OFFLINE);
  await expect(phone.sync()).rejects.toMatchObject({ code: "offline" });
  expect(await createFamilyKey(phone.disk.secrets)).toBe(keyCheck);

  phone.network = null;
  await phone.restart();
  await phone.sync();
  const [{ version, key }] = await keyring(phone).gather();
  expect([version, fingerprintOf(key)]).toEqual([2, keyCheck]);
  expect(await createFamilyKey(phone.disk.secrets)).not.toBe(keyCheck);
});

test("of two keys started at once, the loser is never there to seal with", async () => {
  const {
    devices: [phone, tablet],
  } = await familyWithDevices(2);
  const winner = await propose(phone);
  await propose(tablet);
  expect(await keyring(phone).gather()).toEqual([]);
  expect(await keyring(tablet).gather()).toEqual([]);

  await syncInTurn(phone, tablet);
  expect(tablet.refusals()).toEqual(["key_changed"]);
  expect(await keyring(tablet).gather()).toEqual([]);
  expect((await passKeys(phone, tablet)).map(({ key }) => fingerprintOf(key))).toEqual([winner]);
});

test("signing out keeps a key until its envelope is sent, and afterwards only the envelope", async () => {
  const {
    login,
    devices: [phone],
  } = await familyWithDevices(1);
  const keys = await startKey(phone);
  const onDevice = () => [...phone.disk.secrets.values.values()].join();

  await signOut(phone);
  expect(onDevice()).toContain(keys[0].key);
  expect(await signIn(phone, login)).toEqual(keys);

  await phone.sync();
  await signOut(phone);
  expect(onDevice()).not.toContain(keys[0].key);
  expect(await signIn(phone, login)).toEqual(keys);
  expect(phone.state().unsent).toEqual([]);
});

test("a key that could not be stored is taken up on the next try", async () => {
  const {
    devices: [phone],
  } = await familyWithDevices(1);
  await propose(phone);
  await phone.sync();
  const { secrets } = phone.disk;
  secrets.limit = secrets.size();
  await expect(keyring(phone).gather()).rejects.toThrow("full");
  secrets.limit = Infinity;
  expect(await keyring(phone).gather()).toHaveLength(1);
});

test("an old device and a new key's device end up with both keys, and the server with neither", async () => {
  const {
    devices: [lost, next],
  } = await familyWithDevices(2);
  const [older] = await startKey(lost);
  await syncInTurn(lost, next);
  expect(await keyring(next).gather()).toEqual([]);
  const [newer] = await startKey(next, 3);

  await syncInTurn(lost, next);
  expect(await passKeys(next, lost)).toEqual([older, newer]);
  expect(await passKeys(lost, next)).toEqual([newer, older]);

  const { code } = await offerKeys(next.session.api, [older, newer], "recovery");
  await syncInTurn(lost, next);
  const rows = await server.dump();
  for (const secret of [older.key, newer.key, code]) expect(rows).not.toContain(secret);
});
