import { clamp } from "./clamp.js";

// A tray scrolls along the board's edge, so pulling a piece out always goes across it.

const PADDING = 4;
const SMALLEST_SLOT = 80;
const ROOMY_SLOT = 96;
const SMALLEST_CELL = 56;
// A piece with a tab on each side is this many cells wide.
const PIECE_SPAN = 1.62;
// A pull only this steep, about 20 degrees, is already meant for the board.
const PULL_SLOPE = 0.36;

export const SHALLOWEST_TRAY = ROOMY_SLOT + 2 * PADDING;

/** Shows every piece if each can be big enough for a small finger. Otherwise the tray scrolls. */
export function layTray({ frame, isBeside, count, cell }) {
  const length = (isBeside ? frame.height : frame.width) - 2 * PADDING;
  const depth = (isBeside ? frame.width : frame.height) - 2 * PADDING;

  function inLanes(lanes, shown) {
    const [pitch, laneDepth] = [length / shown, depth / lanes];
    const [width, height] = isBeside ? [laneDepth, pitch] : [pitch, laneDepth];
    const [inView, room] = [lanes * Math.ceil(shown), Math.min(width, height)];
    return { lanes, pitch, laneDepth, inView, room, slotSize: { width, height } };
  }
  const allShown = Array.from({ length: count }, (_, index) =>
    inLanes(index + 1, Math.ceil(count / (index + 1))),
  ).reduce((best, next) => (next.room > best.room ? next : best));
  // The half slot at the end shows that there are more.
  const scrolling = inLanes(
    Math.max(1, Math.floor(depth / ROOMY_SLOT)),
    Math.floor(length / SMALLEST_SLOT - 0.5) + 0.5,
  );

  const slots = allShown.room >= SMALLEST_SLOT ? allShown : scrolling;
  const restingCell = Math.min(slots.room / PIECE_SPAN, Math.max(cell * 0.85, SMALLEST_CELL));
  return { ...slots, frame, isBeside, length, pieceScale: restingCell / cell };
}

export function slotAt({ lanes, pitch, laneDepth }, position) {
  return {
    along: Math.floor(position / lanes) * pitch,
    across: ((position % lanes) + 0.5) * laneDepth,
  };
}

export function furthestScroll({ lanes, pitch, length }, count) {
  return Math.max(0, Math.round(Math.ceil(count / lanes) * pitch - length));
}

/** The nearest scroll that shows the whole of a slot. */
export function scrollShowing(tray, position, scroll) {
  const { along } = slotAt(tray, position);
  return clamp(scroll, along + tray.pitch - tray.length, along);
}

/** Where a slot is on the table. At the tray's ends only a `share` fits, and its piece shrinks. */
export function restingSpot({ frame, isBeside, length, pitch }, along, across) {
  "worklet";
  const start = clamp(along, 0, length);
  const end = clamp(along + pitch, 0, length);
  const middle = (start + end) / 2;
  return {
    x: frame.left + PADDING + (isBeside ? across : middle),
    y: frame.top + PADDING + (isBeside ? middle : across),
    share: (end - start) / pitch,
  };
}

/** Whether a finger that went `from` one point `to` another is taking a piece, not scrolling. */
export function isPullingOut({ frame, isBeside }, from, to) {
  "worklet";
  const towardsBoard = isBeside ? from.x - to.x : from.y - to.y;
  const along = Math.abs(isBeside ? to.y - from.y : to.x - from.x);
  const hasLeft = isBeside ? to.x < frame.left : to.y < frame.top;
  return hasLeft || towardsBoard > along * PULL_SLOPE;
}

/** The tray's order without the placed pieces. The last fills each gap, so the rest lie still. */
export function refilled(order, placed) {
  const loose = order.filter((piece) => !placed.includes(piece));
  const spare = order.slice(loose.length).filter((piece) => loose.includes(piece));
  return order.slice(0, loose.length).map((piece) => (loose.includes(piece) ? piece : spare.pop()));
}
