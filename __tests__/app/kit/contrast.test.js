import { expect, test } from "@jest/globals";

import { childColors, themeFor, tones } from "../../../design";

const GROUNDS = ["page", "card", "sunken", "accentSoft", "primarySoft", "coinSoft"];
const PAIRS = [
  ...Object.values(tones).filter(({ ground }) => ground !== "veil"),
  ...GROUNDS.flatMap((ground) =>
    ["text", "muted", "accent", "coin", "danger"].map((ink) => ({ ground, ink })),
  ),
];

function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const level = parseInt(pair, 16) / 255;
    return level <= 0.04045 ? level / 12.92 : ((level + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((color) => luminance(color) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

test.each(["light", "dark"])("in the %s, text reads at 4.5:1 in every child's colour", (scheme) => {
  const faint = [undefined, ...Object.keys(childColors)].flatMap((color) => {
    const { colors } = themeFor(scheme, color);
    return PAIRS.filter(({ ground, ink }) => contrast(colors[ground], colors[ink]) < 4.5).map(
      ({ ground, ink }) => `${color}: ${ink} on ${ground}`,
    );
  });
  expect(faint).toEqual([]);
});
