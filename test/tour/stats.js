import { button } from "../browser/actions.js";
import { createScriptedFamily } from "../scriptedMonth.js";
import { createServerFamily } from "../serverFamily.js";

const STATS = "/parent/stats";

async function lastMonth(page) {
  await button(page.getByTestId("rate"), "Previous month").click();
  await page.getByTestId("records").waitFor();
}

async function lastYearsCoins(page) {
  await lastMonth(page);
  await page.getByRole("radio", { name: "Year" }).click();
  await page.getByTestId("coins").evaluate((panel) => panel.scrollIntoView());
}

async function newFamily(server) {
  const family = await createServerFamily(server);
  const ava = await family.addChild();
  const morning = await family.addRoutine(ava);
  await family.tick(morning, ava, family.today(), morning.steps.slice(0, 1));
  return family;
}

export const stops = [
  { name: "month", path: STATS, reach: lastMonth },
  { name: "year", path: STATS, reach: lastYearsCoins },
  {
    name: "free",
    path: STATS,
    family: (server) => createScriptedFamily(server, { premium: false }),
    reach: lastMonth,
  },
  { name: "first-day", path: STATS, family: newFamily },
  { name: "day", path: STATS, reach: (page) => button(page, /^Thursday, January 7/).click() },
  { name: "export", path: STATS, reach: (page) => button(page, "Export").click() },
  {
    name: "routine",
    path: ({ bedtime }) => `/parent/history/routine/${bedtime.id}`,
    reach: lastMonth,
  },
  { name: "history", path: "/parent/history" },
  { name: "coins", path: ({ ava }) => `/child/${ava.id}/coins` },
];
