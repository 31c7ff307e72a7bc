import { newParent } from "../apiClient.js";
import { button, enterPin, heading } from "../browser/actions.js";

const signedOut = { family: () => null, device: { reducedMotion: "reduce" } };

async function withoutFamily(server) {
  const { accessToken, refreshToken, user } = await newParent(server, { email: "me@example.com" });
  return { session: { accessToken, refreshToken, user } };
}

async function nameFamily(page) {
  await page.getByLabel("Family name").fill("The Early Birds");
  await button(page, "Next").click();
  await heading(page, "Choose a parent PIN").waitFor();
}

export const stops = [
  { name: "welcome", path: "/welcome", ...signedOut },
  { name: "register", path: "/register", ...signedOut },
  {
    name: "sign-in",
    path: "/sign-in",
    ...signedOut,
    async reach(page) {
      await page.getByLabel("E-mail").fill("me@example");
      await button(page, "Sign in").click();
    },
  },
  {
    name: "reset-password",
    path: "/forgot-password",
    ...signedOut,
    async reach(page) {
      await page.getByLabel("E-mail").fill("me@example.com");
      await button(page, "E-mail me a code").click();
      await page.getByLabel("Code from the e-mail").fill("K7QM-");
    },
  },
  { name: "join", path: "/join", ...signedOut },
  { name: "privacy", path: "/privacy", ...signedOut },
  { name: "setup-name", path: "/setup", family: withoutFamily },
  { name: "setup-pin", path: "/setup", family: withoutFamily, reach: nameFamily },
  {
    name: "setup-child",
    path: "/setup",
    family: withoutFamily,
    async reach(page) {
      await nameFamily(page);
      await enterPin(page);
      await enterPin(page);
      await page.getByLabel("Name", { exact: true }).fill("Ava");
    },
  },
];
