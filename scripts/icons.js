// Draws the app's icons and splash picture from the logo.
import { fileURLToPath } from "node:url";

import sharp from "sharp";

import { palettes } from "../design/colors.js";
import { logoDrawing, wrenDrawings } from "../design/drawings.js";

const silhouette = wrenDrawings.standing.replace(/#[0-9A-F]{6}/g, "#FFFFFF");
const ground = palettes.light.primary;

// `fill` is the drawing's share of the side. Launchers may crop an adaptive icon to 61%, and a
// maskable web icon to 80%.
const ICONS = {
  icon: { side: 1024, fill: 0.8, ground },
  "adaptive-icon": { side: 1024, fill: 0.56 },
  "monochrome-icon": { side: 1024, fill: 0.5, drawing: silhouette },
  "notification-icon": { side: 96, fill: 1, drawing: silhouette },
  splash: { side: 1024, fill: 1 },
  favicon: { side: 48, fill: 1 },
  "icon-192": { side: 192, fill: 0.78, ground },
  "icon-512": { side: 512, fill: 0.78, ground },
};

for (const [name, { side, fill, ground, drawing = logoDrawing }] of Object.entries(ICONS)) {
  const size = Math.round(side * fill);
  const input = Buffer.from(drawing.replace("<svg", `<svg width="${size}" height="${size}"`));
  const canvas = { width: side, height: side, channels: 4, background: ground ?? "transparent" };
  const picture = sharp({ create: canvas }).composite([{ input }]);
  // The App Store refuses an icon with an alpha channel.
  if (ground) picture.removeAlpha();
  await picture.png().toFile(fileURLToPath(new URL(`../assets/${name}.png`, import.meta.url)));
}
