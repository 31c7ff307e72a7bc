const WIDEST_TILE = 440;
const TALL_PHONE = 780;

/** The `shape` of each StepCard, and the props of their Grid. Fewer steps get bigger pictures. */
export function arrangeSteps(count, layout) {
  const { isWide, isShort, isLandscape, fontScale } = layout;
  if (!isWide || isShort) {
    return {
      shape: phoneShape(count, layout),
      minWidth: 340,
      maxColumns: Math.min(2, count),
      gap: "sm",
    };
  }
  const across = (isLandscape ? 3 : 2) + (count > 6 ? 1 : 0);
  const maxColumns = count === 4 ? 2 : Math.min(count, across);
  const maxWidth = maxColumns * WIDEST_TILE * fontScale;
  return {
    shape: count <= 2 ? "poster" : "tile",
    minWidth: 180,
    maxColumns,
    gap: "lg",
    style: { alignSelf: "center", width: "100%", maxWidth, marginVertical: "auto" },
  };
}

function phoneShape(count, { height, isWide, isNarrow, isLargeText }) {
  if (isLargeText && !isWide) return "stacked";
  if (isNarrow) return count === 1 ? "tile" : "snug";
  if (height < TALL_PHONE || count > 4) return "row";
  return count === 1 ? "poster" : "tall";
}
