import { mkdir } from "node:fs/promises";
import { parseArgs } from "node:util";
import { chromium } from "@playwright/test";
import sharp from "sharp";

import { createDemoFamily } from "../dev/demo/index.js";
import { chromiumOptions } from "../test/browser/chromium.js";
import { DEV_BUILD, openOnDevice, SIZES, TEST_NOW } from "../test/browser/device.js";
import { loadTours, resize, visit } from "../test/browser/tour.js";
import { startTestServer } from "../test/server.js";

const FOLDER = "screenshots";
const SETTLE_MS = 250;

// Where each size sits on a screen's sheet.
const SHEET = { width: 2780, height: 1260, channels: 3, background: "#8F8477" };
const PLACES = {
  phone: { left: 10, top: 10 },
  tablet: { left: 420, top: 10 },
  wide: { left: 1250, top: 10 },
  landscape: { left: 1250, top: 850 },
  small: { left: 2450, top: 10 },
};

const { values: flags, positionals: wanted } = parseArgs({
  allowPositionals: true,
  options: { "large-text": { type: "boolean" } },
});

async function photograph(page, name) {
  for (const colorScheme of ["light", "dark"]) {
    await page.emulateMedia({ colorScheme });
    const pictures = [];
    for (const [size, place] of Object.entries(PLACES)) {
      await resize(page, SIZES[size]);
      await page.waitForTimeout(SETTLE_MS);
      const path = `${FOLDER}/${name}/${size}-${colorScheme}.png`;
      pictures.push({ input: await page.screenshot({ path }), ...place });
    }
    await sharp({ create: SHEET })
      .composite(pictures)
      .toFile(`${FOLDER}/${name}-${colorScheme}.png`);
  }
}

await mkdir(FOLDER, { recursive: true });
const server = await startTestServer({ webRoot: DEV_BUILD });
const browser = await chromium.launch(chromiumOptions());
try {
  server.clock.set(TEST_NOW);
  const demo = await createDemoFamily(server);
  const openDevice = (family, path, options) =>
    openOnDevice(browser, family, path, { url: server.url, ...options });

  for (const { feature, stops } of await loadTours()) {
    for (const stop of stops) {
      const largeText = flags["large-text"];
      const name = `${feature}-${stop.name}${largeText ? "-large" : ""}`;
      if (wanted.length > 0 && !wanted.some((start) => name.startsWith(start))) continue;
      server.clock.set(TEST_NOW);
      const page = await visit(stop, { server, demo, openDevice }, { largeText });
      await photograph(page, name);
      await page.context().close();
      console.log(`${FOLDER}/${name}-light.png`);
    }
  }
} finally {
  await browser.close();
  await server.close();
}
