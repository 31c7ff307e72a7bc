import { EMOJI_CATALOGUE, plainEmoji } from "../constants/emojiCatalogue.js";

// One whole emoji: a flag, a keycap, or pictures with their skin tones, tags and joiners.
const ANY_EMOJI =
  /\p{Regional_Indicator}{2}|[#*\d]\uFE0F?\u20E3|\p{Extended_Pictographic}(?:[\uFE0F\p{Emoji_Modifier}\u{E0020}-\u{E007F}]|\u200D\p{Extended_Pictographic})*/gu;

// The word beside them says more: "brush my hair" wants the comb, "school bag" the backpack.
const VAGUE_WORDS = new Set([
  "brush",
  "wash",
  "eat",
  "pack",
  "feed",
  "tidy",
  "clean",
  "water",
  "check",
  "help",
  "look",
  "find",
  "practice",
  "practise",
  "school",
]);

const entries = new Map(EMOJI_CATALOGUE.map((entry) => [plainEmoji(entry.emoji), entry]));

function wordsOf(text) {
  return text.toLowerCase().match(/[a-z]+/g) ?? [];
}

function stem(word) {
  return word.replace(/(\w{3})(ing|s)$/, "$1");
}

function entryFor(emoji) {
  return entries.get(plainEmoji(emoji)) ?? { emoji, name: emoji };
}

export function emojiName(emoji) {
  return entryFor(emoji).name;
}

export function searchEmoji(query) {
  const typed = query.match(ANY_EMOJI);
  if (typed) return [...new Set(typed)].map(entryFor);

  const stems = wordsOf(query).map(stem);
  if (stems.length === 0) return [];
  return EMOJI_CATALOGUE.filter(({ keywords }) => {
    const words = wordsOf(keywords.join(" "));
    return stems.every((start) => words.some((word) => word.startsWith(start)));
  });
}

function findByKeyword(matches) {
  return EMOJI_CATALOGUE.find(({ keywords }) => keywords.some(matches));
}

export function suggestEmoji(label) {
  const words = wordsOf(label).sort((a, b) => VAGUE_WORDS.has(stem(a)) - VAGUE_WORDS.has(stem(b)));
  for (const word of words) {
    const match =
      findByKeyword((keyword) => keyword === word) ??
      findByKeyword((keyword) => stem(keyword) === stem(word));
    if (match) return match.emoji;
  }
  return null;
}
