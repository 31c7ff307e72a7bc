import { readFileSync } from "node:fs";

import { plainEmoji } from "../../../constants/emojiCatalogue.js";
import { wrenDrawings } from "../../../design/drawings.js";
import { seededRandom } from "../../../domain/random.js";

// Every picture is drawn on a square of 1000.
const art = JSON.parse(readFileSync(new URL("../../../assets/emoji/art.json", import.meta.url)));

export function fill(path, paint, opacity = 1) {
  return `<path d="${path}" fill="${paint}" opacity="${opacity}"/>`;
}

export function stroke(path, paint, width, opacity = 1) {
  return `<path d="${path}" fill="none" stroke="${paint}" stroke-width="${width}" stroke-linecap="round" opacity="${opacity}"/>`;
}

export function oval(x, y, width, height, paint, opacity = 1) {
  return `<ellipse cx="${x}" cy="${y}" rx="${width}" ry="${height}" fill="${paint}" opacity="${opacity}"/>`;
}

export function disc(x, y, radius, paint, opacity) {
  return oval(x, y, radius, radius, paint, opacity);
}

/** A shape shaded through `colors` from top to bottom. */
export function wash(path, ...colors) {
  const id = colors.join("").replaceAll("#", "c");
  const stops = colors.map(
    (color, i) => `<stop offset="${i / (colors.length - 1)}" stop-color="${color}"/>`,
  );
  return `<linearGradient id="${id}" x2="0" y2="1">${stops.join("")}</linearGradient>${fill(path, `url(#${id})`)}`;
}

export function placed(x, y, { scale = 1, turn = 0 }, ...parts) {
  return `<g transform="translate(${x} ${y}) rotate(${turn}) scale(${scale})">${parts.flat().join("")}</g>`;
}

/** `count` marks at the same chance places each time, between two heights. */
export function scatter(count, [top, bottom], mark) {
  const random = seededRandom(`${count}:${top}`);
  return Array.from({ length: count }, (_, index) =>
    mark(((index + random()) * 1000) / count, top + random() * (bottom - top), random()),
  ).join("");
}

export function sticker(emoji, x, y, size, turn) {
  return placed(x, y, { scale: size / 32, turn }, placed(-16, -16, {}, art[plainEmoji(emoji)]));
}

export function wren(pose, x, y, size) {
  const box = `x="${x - size / 2}" y="${y - size / 2}" width="${size}" height="${size}"`;
  return wrenDrawings[pose].replace("<svg", `<svg ${box}`);
}

export function cloud(x, y, scale) {
  const puffs = "M-80 30a32 32 0 0 1 8-63a48 48 0 0 1 88-22a38 38 0 0 1 54 26a30 30 0 0 1 6 59z";
  return placed(x, y, { scale }, fill(puffs, "#FFFFFF"), stroke("M-76 24H74", "#DCEFFB", 12));
}
