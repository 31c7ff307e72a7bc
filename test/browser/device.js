import { fileURLToPath } from "node:url";

export const DEV_BUILD = fileURLToPath(new URL("../../dist-dev", import.meta.url));

// A Thursday, during the morning routine.
export const TEST_NOW = "2027-01-07T07:20:00.000Z";

export const SIZES = {
  small: { width: 320, height: 568 },
  phone: { width: 390, height: 844 },
  landscape: { width: 844, height: 390 },
  tablet: { width: 820, height: 1180 },
  wide: { width: 1180, height: 820 },
};

/**
 * A page on a device of its own, signed in to `family` (with its `secrets`) unless that is null.
 * `prepare(context)` runs before the app loads. Other options go to the browser context.
 */
export async function openOnDevice(browser, family, path, options) {
  const { url, preferences, prepare, largeText, ...contextOptions } = options;
  const context = await browser.newContext({
    baseURL: url,
    viewport: SIZES.phone,
    locale: "en-US",
    permissions: ["notifications"],
    timezoneId: family?.timeZone ?? "UTC",
    storageState: { origins: [{ origin: url, localStorage: storageOf(family, preferences) }] },
    ...contextOptions,
  });
  await prepare?.(context);
  const page = await context.newPage();
  if (largeText) {
    const devtools = await context.newCDPSession(page);
    await devtools.send("Page.setFontSizes", { fontSizes: { standard: 32 } });
  }
  await page.goto(path);
  return page;
}

function storageOf(family, preferences) {
  const settings = Object.entries({ isChildMode: false, ...preferences });
  return [
    ...settings.map(([name, value]) => [`device.${name}`, value]),
    ...Object.entries(family ? { session: family.session, ...family.secrets } : {}),
  ].map(([name, value]) => ({ name, value: JSON.stringify(value) }));
}
