import { newCoParent } from "../apiClient.js";
import { familyWithPassword } from "../browser/account.js";
import { button, cutApi, text } from "../browser/actions.js";

const path = "/parent/settings";

async function withCoParent(server) {
  const family = await familyWithPassword(server);
  await newCoParent(server, family.owner);
  return family;
}

function withRefusal(server, demo) {
  const purchase = {
    id: crypto.randomUUID(),
    type: "purchase.create",
    issuedAt: demo.now(),
    input: { childId: demo.ava.id, rewardId: demo.rewards[0].id },
    error: { code: "not_enough_coins" },
  };
  const key = `family.${demo.session.user.uid}.${demo.familyId}.remembered.refused`;
  return { ...demo, secrets: { [key]: [purchase] } };
}

function opening(name, sign) {
  return async (page) => {
    await button(page, name).click();
    await text(page, sign).waitFor();
  };
}

export const stops = [
  { name: "home", path },
  {
    name: "parents",
    path: `${path}/parents`,
    family: withCoParent,
    reach: opening("Make an invite code", /^Works once/),
  },
  {
    name: "time-zone",
    path: `${path}/time-zone`,
    reach: (page) => page.getByLabel("Search by city or country").fill("australia"),
  },
  { name: "week-start", path, reach: opening(/^Week starts on/, "Saturday") },
  { name: "change-pin", path, reach: opening("Change PIN", "Choose four new digits") },
  { name: "sync", path: `${path}/sync`, family: withRefusal },
  { name: "password", path, family: withCoParent, reach: opening(/^Password/, "Current password") },
  {
    name: "sign-out",
    path,
    async reach(page) {
      await cutApi(page);
      await button(page, /^Week starts on/).click();
      await page.getByRole("radio", { name: "Sunday" }).click();
      await opening("Sign out", /will be lost/)(page);
    },
  },
  { name: "delete-account", path, reach: opening("Delete account", "Keep my account") },
  {
    name: "forgotten-pin",
    path,
    family: withCoParent,
    device: { preferences: { isChildMode: true } },
    reach: opening("Forgotten the PIN?", /^To show it's you/),
  },
];
