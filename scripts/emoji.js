// Copies the catalogue's pictures, and no others, out of Fluent Emoji.
import { writeFile } from "node:fs/promises";
import { createRequire } from "node:module";

import { EMOJI_CATALOGUE, plainEmoji } from "../constants/emojiCatalogue.js";

const { chars, icons: collection } = createRequire(import.meta.url)(
  "@iconify-json/fluent-emoji-flat",
);

const names = new Map(
  Object.entries(chars).map(([codes, name]) => [
    plainEmoji(String.fromCodePoint(...codes.split("-").map((code) => parseInt(code, 16)))),
    name,
  ]),
);

// These are drawn in near black, which a dark card would swallow.
const REPAINTED = { "🐾": "#A56953", "♟": "#8F8477", "🎶": "#8D65C5" };

const art = {};
for (const entry of EMOJI_CATALOGUE) {
  const emoji = plainEmoji(entry.emoji);
  const icon = collection.icons[names.get(emoji)];
  if (!icon) throw new Error(`Fluent Emoji has no picture for ${emoji} (${entry.name}).`);
  const body = icon.body.replace(/#[\da-f]{3,6}\b/gi, (color) => REPAINTED[emoji] ?? color);
  art[emoji] = body.replaceAll('"', "'");
}

await writeFile(
  new URL("../assets/emoji/art.json", import.meta.url),
  `${JSON.stringify(art, null, 1)}\n`,
);
console.log(`Drew ${Object.keys(art).length} emoji.`);
