import { readdir } from "node:fs/promises";

const FOLDER = new URL("../tour/", import.meta.url);

/**
 * Every screen and dialog, by feature, for the screenshots and the accessibility test. A stop is
 * { name, path, reach?, family?, device? }: `path` may be a function of the family, and
 * `reach(page, family)` goes on from there. Stops share the demo family and must not change it;
 * `family(server, demo)` gives a stop its own, or null for a signed-out device.
 */
export async function loadTours() {
  const files = await readdir(FOLDER);
  return Promise.all(
    files.map(async (file) => ({
      feature: file.replace(".js", ""),
      stops: (await import(new URL(file, FOLDER).href)).stops,
    })),
  );
}

export async function visit(stop, { server, demo, openDevice }, options) {
  const family = stop.family ? await stop.family(server, demo) : demo;
  const path = typeof stop.path === "function" ? stop.path(family) : stop.path;
  const page = await openDevice(family, path, { ...stop.device, ...options });
  await page.getByRole("heading").first().waitFor();
  await stop.reach?.(page, family);
  return page;
}

export async function resize(page, size) {
  await page.setViewportSize(size);
  // One frame to hear of the size, one to lay out, and one for what measures itself.
  for (let frame = 0; frame < 3; frame += 1) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}
