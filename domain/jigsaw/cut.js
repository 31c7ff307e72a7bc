import { seededRandom } from "../random.js";

/** The side of one cell of the cut, in the units of its paths. */
export const CELL = 100;

/** No piece reaches further than this beyond its own cell. */
export const OVERHANG = 38;

const CORNER_DRIFT = 3.5;

/**
 * Cuts a square into `count` interlocking pieces, the same for a seed on every device. A line is a
 * start point, then three points for each cubic curve. Each one is made once, and the piece on its
 * other side walks it backwards, so neighbours always fit.
 */
export function cutPuzzle(seed, count) {
  const side = Math.sqrt(count);
  const random = seededRandom(`${seed}:${count}`);
  const vary = (reach) => (random() * 2 - 1) * reach;
  const isBorder = (line) => line === 0 || line === side;

  const corners = grid(side + 1, side + 1, (row, column) =>
    [column, row].map((line) => line * CELL + (isBorder(line) ? 0 : vary(CORNER_DRIFT))),
  );
  const edge = (line, from, to) => (isBorder(line) ? [from, from, to, to] : tabbed(from, to, vary));
  const across = grid(side + 1, side, (row, column) =>
    edge(row, corners[row][column], corners[row][column + 1]),
  );
  const down = grid(side, side + 1, (row, column) =>
    edge(column, corners[row][column], corners[row + 1][column]),
  );

  const pieces = grid(side, side, (row, column) => {
    const outline = joined([
      across[row][column],
      down[row][column + 1],
      [...across[row + 1][column]].reverse(),
      [...down[row][column]].reverse(),
    ]);
    return { index: row * side + column, row, column, path: pathOf(outline) };
  });
  const inner = [...across.slice(1, -1), ...down.map((edges) => edges.slice(1, -1))];
  return {
    side,
    size: side * CELL,
    pieces: pieces.flat(),
    seams: inner.flat().map(pathOf).join(""),
  };
}

/** A shoulder, a neck and a round head, then the same on the way down. */
function tabbed(from, to, vary) {
  const facing = vary(1) < 0 ? -1 : 1;
  const middle = 0.5 + vary(0.045);
  const neck = 0.08 + vary(0.008);
  const head = middle + vary(0.02);
  const height = 0.265 + vary(0.015);
  const shape = [
    [0.2, vary(0.035)],
    [middle + 0.02, -0.09],
    [middle - neck, 0.06],
    [middle - 2 * neck - 0.01, 0.195],
    [head - 0.1, height],
    [head, height],
    [head + 0.1, height],
    [middle + 2 * neck + 0.01, 0.195],
    [middle + neck, 0.06],
    [middle - 0.02, -0.09],
    [0.8, vary(0.035)],
  ];
  const [dx, dy] = [to[0] - from[0], to[1] - from[1]];
  const points = shape.map(([along, out]) => [
    from[0] + along * dx - facing * out * dy,
    from[1] + along * dy + facing * out * dx,
  ]);
  return [from, ...points, to];
}

function grid(rows, columns, make) {
  return Array.from({ length: rows }, (_, row) =>
    Array.from({ length: columns }, (_, column) => make(row, column)),
  );
}

function joined(lines) {
  return [lines[0][0], ...lines.flatMap((line) => line.slice(1))];
}

function pathOf(line) {
  const [start, ...curves] = line.map(([x, y]) => `${x.toFixed(1)} ${y.toFixed(1)}`);
  return `M${start}C${curves.join(" ")}`;
}
