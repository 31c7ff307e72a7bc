import { PIN } from "../serverFamily.js";

/** By its whole name, or by a pattern. */
export function button(scope, name) {
  return scope.getByRole("button", { name, exact: true });
}

export function heading(scope, name) {
  return scope.getByRole("heading", { name, exact: true });
}

/** Screens further down the stack stay in the page, covered; this skips them. */
export function inFront(locator) {
  const uncovered = "xpath=self::*[not(ancestor::*[@data-testid='screen'][@aria-hidden])]";
  return locator.locator(uncovered).filter({ visible: true });
}

export function text(scope, words) {
  return inFront(scope.getByText(words));
}

export function openTab(page, name) {
  return page.getByRole("tab", { name }).click();
}

export async function enterPin(page, pin = PIN) {
  for (const digit of pin) await button(page, digit).click();
}

/** Cuts the API off while the page's own files still load, as they do from an installed app. */
export function cutApi(page) {
  return page.context().route("**", (route) => {
    const isApi = ["xhr", "fetch"].includes(route.request().resourceType());
    return isApi ? route.abort() : route.continue();
  });
}

export function restoreApi(page) {
  return page.context().unroute("**");
}
