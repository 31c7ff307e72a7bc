import { CHILD_COLORS } from "./limits.js";

const AVATARS = ["🦊", "🦖", "🦄", "🐼", "🐧", "🦩", "🦁", "🐨"];

/** A new child's starting point, with an avatar and a colour that no sibling has yet. */
export function blankChild(siblings = []) {
  const firstFree = (field, options) =>
    options.find((option) => siblings.every((sibling) => sibling[field] !== option)) ?? options[0];
  return {
    name: "",
    avatar: firstFree("avatar", AVATARS),
    color: firstFree("color", CHILD_COLORS),
    oneStepMode: false,
    readAloud: false,
    pictureSecret: null,
  };
}
