import { layTray, SHALLOWEST_TRAY } from "./tray.js";

const GAP = 12;
const TRAY_SHARE = 0.25;
const SNAP_REACH = 0.4;

/** Shares a space between the board and a tray of `count` pieces, below it or beside it. */
export function layTable({ width, height, side, count }) {
  const isBeside = width > height;
  const [long, short] = isBeside ? [width, height] : [height, width];
  const size = Math.floor(
    Math.min(short, long - GAP - Math.max(SHALLOWEST_TRAY, long * TRAY_SHARE)),
  );
  const margin = Math.floor((short - size) / 2);
  const rim = size > 480 ? 16 : 8;
  const cell = (size - 2 * rim) / side;
  const [left, top] = isBeside ? [0, margin] : [margin, 0];

  const start = size + GAP;
  const frame = isBeside
    ? { left: start, top: 0, width: width - start, height }
    : { left: 0, top: start, width, height: height - start };
  return {
    board: { frame: { left, top, width: size, height: size }, rim, cell },
    tray: layTray({ frame, isBeside, count, cell }),
  };
}

/** The middle of a piece's place, on the table. */
export function placeOf({ frame, rim, cell }, { row, column }) {
  return { x: frame.left + rim + (column + 0.5) * cell, y: frame.top + rim + (row + 0.5) * cell };
}

export function isWithinSnap(point, place, cell) {
  "worklet";
  return Math.max(Math.abs(point.x - place.x), Math.abs(point.y - place.y)) <= cell * SNAP_REACH;
}
