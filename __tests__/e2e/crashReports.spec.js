import { once } from "node:events";
import { createServer } from "node:http";
import { text as readBody } from "node:stream/consumers";

import { button, openTab } from "../../test/browser/actions.js";
import { openOnDevice } from "../../test/browser/device.js";
import { expect, test as base } from "../../test/browser/fixtures.js";

const test = base.extend({
  async sentry({}, provide) {
    const requests = [];
    const server = createServer(async (request, response) => {
      requests.push({ url: request.url, headers: request.headers, body: await readBody(request) });
      response.writeHead(200, { "Access-Control-Allow-Origin": "*" }).end();
    });
    await once(server.listen(0, "127.0.0.1"), "listening");
    await provide({ dsn: `http://key@127.0.0.1:${server.address().port}/1`, requests });
    server.close();
  },
});

test("a crash report holds nothing of the family, not even a name in the error itself", async ({
  browser,
  server,
  family,
  sentry,
}) => {
  const child = await family.addChild({ name: "Wilhelmina" });
  await family.addRoutine(child, { title: "Trombone", steps: [["Polish the slide", "🎺"]] });
  await family.addReward({ title: "Zeppelin ride" });
  const page = await openOnDevice(browser, family, "/", {
    url: server.url,
    bypassCSP: true,
    prepare: (context) => context.addInitScript((dsn) => (globalThis.sentryDsn = dsn), sentry.dsn),
  });
  await page.waitForFunction(() => window.onerror);

  await button(page, "Child view").click();
  await button(page, /^Wilhelmina/).click();
  await openTab(page, "Shop");
  await expect(page.getByText("Zeppelin ride")).toBeVisible();
  await page.evaluate(() => {
    const screen = document.body.textContent;
    console.log(screen);
    setTimeout(function drawScreen() {
      throw new RangeError(`Cannot draw ${screen}`, { cause: new Error(screen) });
    });
  });
  await expect.poll(() => sentry.requests).toHaveLength(1);
  await page.addScriptTag({ content: "Promise.reject({ Wilhelmina: document.body.textContent })" });

  await expect.poll(() => sentry.requests).toHaveLength(2);
  await page.context().close();
  const sent = JSON.stringify(sentry.requests);
  expect(sent).toMatch(/RangeError.*drawScreen/);
  const { email, uid, familyId } = family.session.user;
  const names = ["Wilhelmina", "Trombone", "Polish", "Zeppelin", email, uid, familyId, child.id];
  expect(names.filter((name) => sent.includes(name))).toEqual([]);
});

test("without a DSN, Sentry is not even loaded", async ({ family, openDevice }) => {
  const page = await openDevice(family);
  await openTab(page, "Approvals");

  expect(await page.evaluate(() => "__SENTRY__" in globalThis)).toBe(false);
});
