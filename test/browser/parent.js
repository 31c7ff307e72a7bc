import { button } from "./actions.js";

/** A child's card on Today. */
export function dayOf(page, name = "Ava") {
  return page.getByRole("group", { name: `${name}'s day` });
}

export function balanceOnToday(page, coins, name) {
  return button(dayOf(page, name), new RegExp(`^Open .*, ${coins} coins?$`));
}

export function checkbox(scope, name) {
  return scope.getByRole("checkbox", { name });
}

export function sheet(page) {
  return page.getByRole("dialog");
}
