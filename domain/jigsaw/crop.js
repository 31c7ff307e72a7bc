import { clamp } from "./clamp.js";

// A crop is { x, y, zoom, turns }: the middle of the square in the upright photo's pixels, how far
// it is zoomed in, and its quarter turns clockwise. Gestures call the worklets on the UI thread.

export const MAX_ZOOM = 4;

export function centredCrop({ width, height }) {
  return { x: width / 2, y: height / 2, zoom: 1, turns: 0 };
}

export function cropSide({ width, height }, zoom) {
  "worklet";
  return Math.min(width, height) / zoom;
}

function keptInside(photo, crop) {
  "worklet";
  const half = cropSide(photo, crop.zoom) / 2;
  const x = clamp(crop.x, half, photo.width - half);
  return { ...crop, x, y: clamp(crop.y, half, photo.height - half) };
}

export function zoomedTo(photo, crop, zoom) {
  "worklet";
  return keptInside(photo, { ...crop, zoom: clamp(zoom, 1, MAX_ZOOM) });
}

/** Slides the photo as it shows on screen, by shares of the square's side. */
export function slidBy(photo, crop, right, down) {
  "worklet";
  const side = cropSide(photo, crop.zoom);
  const x = crop.x - [right, down, -right, -down][crop.turns] * side;
  const y = crop.y - [down, -right, -down, right][crop.turns] * side;
  return keptInside(photo, { ...crop, x, y });
}

export function turned(crop) {
  return { ...crop, turns: (crop.turns + 1) % 4 };
}

/** The square to cut out before turning it, in whole pixels. */
export function cropSquare(photo, { x, y, zoom }) {
  const side = Math.max(1, Math.floor(cropSide(photo, zoom)));
  return {
    originX: clamp(Math.round(x - side / 2), 0, photo.width - side),
    originY: clamp(Math.round(y - side / 2), 0, photo.height - side),
    width: side,
    height: side,
  };
}
