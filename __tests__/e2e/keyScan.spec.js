import { rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { addEntry, giveDemoKey } from "../../dev/demo/diary.js";
import { button, enterPin, heading, text } from "../../test/browser/actions.js";
import { cameraShowing, holdUpToCamera } from "../../test/browser/fakeCamera.js";
import { expect, test } from "../../test/browser/fixtures.js";

const FILM = join(tmpdir(), `pennywren-camera-${process.pid}.mjpeg`);

test.use({ launchOptions: cameraShowing(FILM) });
test.afterAll(() => rm(FILM, { force: true }));

test("a child's tablet gets the key by scanning the code on a parent's phone", async ({
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const secrets = await giveDemoKey(family);
  await addEntry(family, ava, { text: "We saw a heron 🪶" });
  const phone = await openDevice({ ...family, secrets }, "/parent/keys");
  await button(phone, "Show a code").click();
  await holdUpToCamera(
    await phone.getByRole("img", { name: "The code, to scan" }).screenshot(),
    FILM,
  );

  const tablet = await openDevice(family, `/child/${ava.id}/diary`);
  await expect(text(tablet, "Locked – open on another device")).toBeVisible();
  await button(tablet, "Get a grown-up").click();
  await enterPin(tablet);
  await tablet.context().grantPermissions([]);
  await button(tablet, "Scan the code").click();
  await expect(text(tablet, "Scanning needs the camera")).toBeVisible();

  await tablet.context().grantPermissions(["camera"]);
  await button(tablet, "Type it instead").click();
  await button(tablet, "Back").click();
  await button(tablet, "Get a grown-up").click();
  await enterPin(tablet);
  await button(tablet, "Scan the code").click();
  await expect(heading(tablet, "This device has the key")).toBeVisible();
  await button(tablet, "Back").click();
  await expect(text(tablet, "We saw a heron 🪶")).toBeVisible();
});
