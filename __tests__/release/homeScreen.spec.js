import { button, heading, text } from "../../test/browser/actions.js";
import { SIZES, TEST_NOW } from "../../test/browser/device.js";
import { expect, test as base } from "../../test/browser/fixtures.js";
import { RELEASE_BUILD, waitUntilInstalled } from "../../test/browser/release.js";
import { startTestServer } from "../../test/server.js";

const test = base.extend({
  /** One for each test, which may stop it. */
  async server({}, provide) {
    const server = await startTestServer({ webRoot: RELEASE_BUILD });
    let closing;
    const close = () => (closing ??= server.close());
    server.clock.set(TEST_NOW);
    await provide({ ...server, close });
    await close();
  },
});

test("the release can be installed, and opens with no network and no server", async ({
  server,
  family,
  openDevice,
}) => {
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  const page = await openDevice(family, "/", { viewport: SIZES.tablet });
  await expect(text(page, "Morning").first()).toBeVisible();
  await waitUntilInstalled(page);

  const devtools = await page.context().newCDPSession(page);
  const { installabilityErrors } = await devtools.send("Page.getInstallabilityErrors");
  // Every test's browser profile is a private one, from which Chromium installs nothing.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito")).toEqual([]);

  await server.close();
  await devtools.send("Network.clearBrowserCache");
  await page.context().setOffline(true);
  await page.goto(`/child/${ava.id}/routine/${morning.id}`);
  const step = page.getByRole("checkbox", { name: "Get dressed" });
  await step.click();
  await expect(step).toBeChecked();

  const loaded = await page.evaluate(async () => {
    const { icons } = await (await fetch("/manifest.json")).json();
    return {
      icons: await Promise.all(icons.map(async ({ src }) => (await fetch(src)).ok)),
      fonts: await Promise.all([...document.fonts].map(async (font) => (await font.load()).status)),
    };
  });
  expect(loaded).toEqual({ icons: [true, true, true], fonts: ["loaded", "loaded", "loaded"] });
});

test("an installed app rings through its service worker, and a tap opens the routine", async ({
  family,
  openDevice,
}) => {
  await family.addRoutine(await family.addChild(), { reminderTime: "08:00" });
  const page = await openDevice(family, "/", {
    permissions: ["notifications"],
    prepare: (context) => context.clock.install(),
  });
  await expect(text(page, "Morning").first()).toBeVisible();
  await waitUntilInstalled(page);
  await page.clock.runFor(1000);
  await page.clock.fastForward("00:41:00");

  const [worker] = page.context().serviceWorkers();
  const titles = async () => (await self.registration.getNotifications()).map(({ title }) => title);
  await expect.poll(() => worker.evaluate(titles)).toEqual(["Time for Morning"]);
  await worker.evaluate(async () => {
    const [notification] = await self.registration.getNotifications();
    const tap = Object.assign(new Event("notificationclick"), { notification });
    // Only a real tap may bring a window to the front, so that last step is refused here.
    tap.waitUntil = (work) => work.catch(() => {});
    self.dispatchEvent(tap);
  });
  await expect(page.getByRole("checkbox", { name: "Get dressed" })).toBeVisible();
});

test("the release has no fake store, and its Paywall says so", async ({ family, openDevice }) => {
  await family.setPremium("2026-06-01T00:00:00.000Z");
  const page = await openDevice(family, "/parent/paywall");

  await expect(heading(page, "Pennywren Premium")).toBeVisible();
  await expect(page.getByRole("note")).toContainText("not available in this build");
  await expect(button(page, "Subscribe")).toBeHidden();
  expect(await page.evaluate(() => "standIns" in globalThis)).toBe(false);
});
