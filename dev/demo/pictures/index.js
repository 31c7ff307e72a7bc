import sharp from "sharp";

import { svg } from "../../../design/drawings.js";
import { beach } from "./beach.js";
import { camp } from "./camp.js";
import { farm } from "./farm.js";

const SCENES = { beach, camp, farm };
const painted = {};

/** A scene as a JPEG. Each is painted once, however many demo families are made. */
export function demoPicture(name) {
  painted[name] ??= sharp(Buffer.from(svg("0 0 1000 1000", ...SCENES[name]().flat())))
    .jpeg({ quality: 92 })
    .toBuffer();
  return painted[name];
}
