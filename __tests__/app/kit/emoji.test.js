import { expect, test } from "@jest/globals";

import art from "../../../assets/emoji/art.json";
import { EMOJI_CATALOGUE, plainEmoji } from "../../../constants/emojiCatalogue";
import { emojiName, searchEmoji, suggestEmoji } from "../../../utils/emoji";

test("the bundled art is exactly the catalogue, each picture once", () => {
  expect(Object.keys(art)).toEqual(EMOJI_CATALOGUE.map(({ emoji }) => plainEmoji(emoji)));
});

test.each([
  ["Brush my teeth", "🪥"],
  ["Brush hair", "🪮"],
  ["  MAKE MY BED! ", "🛏️"],
  ["Get dressed", "👕"],
  ["Eat breakfast", "🥣"],
  ["Pack my bag", "🎒"],
  ["Pack school bag", "🎒"],
  ["Feed the cat", "🐱"],
  ["Feed Biscuit", "🦴"],
  ["Water the plants", "🪴"],
  ["Reading", "📖"],
  ["Put toys in the box", "🧸"],
  ["Choose Friday's movie", "🍿"],
  ["Put it on", null],
  ["", null],
])("the label %j suggests %s", (label, emoji) => {
  expect(suggestEmoji(label)).toBe(emoji);
});

test.each([
  [" Toothb", ["🪥"]],
  ["ice cream", ["🍦"]],
  ["pandas", ["🐼"]],
  ["zzzz", []],
  ["?!", []],
  ["🦨", ["🦨"]],
  ["👩🏽‍🚀", ["👩🏽‍🚀"]],
  ["🇳🇿", ["🇳🇿"]],
  ["go 🦨🦨🦊", ["🦨", "🦊"]],
])("searching for %j finds %j", (query, found) => {
  expect(searchEmoji(query).map(({ emoji }) => emoji)).toEqual(found);
});

test("a variation selector makes no difference", () => {
  expect(["\u{1F6CF}", "\u{1F6CF}\uFE0F", "⭐\uFE0F"].map(emojiName)).toEqual([
    "bed",
    "bed",
    "star",
  ]);
});
