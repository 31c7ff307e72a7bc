import { nameFamily, withoutFamily } from "../browser/account.js";
import { button, enterPin } from "../browser/actions.js";

const signedOut = { family: () => null, device: { reducedMotion: "reduce" } };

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
  { name: "setup-pin", path: "/setup", family: withoutFamily, reach: (page) => nameFamily(page) },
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
