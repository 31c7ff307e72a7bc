// Zero is a sliver, so that it differs from nothing to count.
const SHORTEST = 3;
// A chart's width is estimated from the window's, which spares a second render after layout.
const CHARACTER_WIDTH = 7;
const GUTTERS = 66;
const PANEL_WIDTH = 300;

/** Where bars go, in a plot `height` tall with a `margin` for captions at each end that has bars. */
export function scaleOf(columns, { height, max, margin }) {
  const highest = max ?? Math.max(1, ...columns.map(({ up }) => up ?? 0));
  const lowest = Math.max(...columns.map(({ down }) => down ?? 0));
  const unit = height / (highest + lowest);
  return {
    top: margin,
    baseline: margin + highest * unit,
    bottom: margin + height + (lowest > 0 ? margin : 0),
    lengthOf: (value) => Math.max(SHORTEST, value * unit),
  };
}

/** Which columns have room for their label, and whether every bar has room for its captions. */
export function fitLabels(columns, { width, fontScale, isWide }) {
  const room = Math.min(
    width - GUTTERS,
    isWide ? Math.max(PANEL_WIDTH * fontScale, width / 2.8) : Infinity,
  );
  const strideFor = (texts) => {
    const longest = Math.max(0, ...texts.map((text) => text?.length ?? 0));
    return Math.ceil((texts.length * (longest + 1) * CHARACTER_WIDTH * fontScale) / room);
  };
  const named = columns.filter(({ label }) => label);
  const labelStride = strideFor(named.map(({ label }) => label));
  const labelled = named.filter((_, index) => index % labelStride === Math.floor(labelStride / 2));
  const hasCaptions = ["upCaption", "downCaption"].every(
    (name) => strideFor(columns.map((column) => column[name])) === 1,
  );
  return { labelled, hasCaptions };
}
