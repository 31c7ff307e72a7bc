import { expect } from "@playwright/test";

import { newParent } from "../apiClient.js";
import { createServerFamily } from "../serverFamily.js";
import { button, enterPin, heading } from "./actions.js";

export const PASSWORD = "wren on a penny";

export function newEmail() {
  return `${crypto.randomUUID().slice(0, 8)}@example.com`;
}

export async function familyWithPassword(server, fields) {
  const email = newEmail();
  return { ...(await createServerFamily(server, { email, password: PASSWORD, ...fields })), email };
}

/** For `openDevice`: a parent who is signed in but has no family. */
export async function withoutFamily(server) {
  const { accessToken, refreshToken, user } = await newParent(server, { email: newEmail() });
  return { session: { accessToken, refreshToken, user } };
}

export function field(scope, label) {
  return scope.getByRole("textbox", { name: label, exact: true });
}

export function parentTabs(page) {
  return page.getByRole("tab", { name: "Settings" });
}

/** Fills in, by label, the form whose button is `action`, and sends it. */
export async function submit(page, values, action) {
  await button(page, action).waitFor();
  for (const [label, value] of Object.entries(values)) await field(page, label).fill(value);
  // The return key, since a button takes two presses in quick succession as one.
  await page.keyboard.press("Enter");
}

export async function signIn(page, email, password = PASSWORD) {
  await heading(page, "Welcome back").waitFor();
  await submit(page, { "E-mail": email, Password: password }, "Sign in");
}

export async function nameFamily(page, name = "Test") {
  await field(page, "Family name").fill(name);
  await button(page, "Next").click();
  await heading(page, "Choose a parent PIN").waitFor();
}

export async function setUpFamily(page) {
  await nameFamily(page);
  await enterPin(page);
  await enterPin(page);
  await field(page, "Name").fill("Ava");
  await button(page, "Finish").click();
}

export async function mailedCode(server, email) {
  const mail = () => server.standIns.mailer.sent.find(({ to }) => to === email);
  await expect.poll(mail).toBeDefined();
  return mail().text.match(/\w{4}-\w{4}/)[0];
}

/** The server takes the next call to `path`, but its answer never arrives. */
export function loseAnswer(page, path) {
  async function lose(route) {
    await route.fetch();
    await route.abort();
  }
  return page.route(`**${path}`, lose, { times: 1 });
}

/** Everything the browser holds for the site, as one text. */
export async function storedText(page) {
  return JSON.stringify(await page.context().storageState({ indexedDB: true }));
}
