import { button, text } from "../browser/actions.js";
import { createServerFamily } from "../serverFamily.js";

const freeFamily = (server) => createServerFamily(server, { premium: false });

async function lapsedFamily(server) {
  const family = await freeFamily(server);
  await family.setPremium("2026-12-20T12:00:00.000Z");
  return family;
}

export const stops = [
  {
    name: "paywall",
    path: "/parent/paywall?reason=children",
    family: freeFamily,
    reach: (page) => text(page, "$3.99 a month").waitFor(),
  },
  {
    name: "lapsed-and-failed",
    path: "/parent/paywall?reason=stats",
    family: lapsedFamily,
    async reach(page) {
      await page.evaluate(() => (globalThis.standIns.billing.outcome = "fail"));
      await button(page, "Subscribe").click();
      await page.getByRole("note").waitFor();
    },
  },
];
