/** Everything that a browser keeps for the app, IndexedDB included, as one text to search. */
export async function readDeviceStorage(page) {
  const kept = await page.context().storageState({ indexedDB: true });
  const passing = await page.evaluate(() => [{ ...sessionStorage }, history.state, location.href]);
  return JSON.stringify([kept, passing]);
}
