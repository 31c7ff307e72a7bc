const WIDEST_TILE = 440;
const FEW_STEPS = 6;
const TALL_PHONE = 780;

/** The `shape` of each StepCard, and the props of their Grid. Fewer steps get bigger pictures. */
export function arrangeSteps(count, layout) {
  const { isRoomy, isLandscape, fontScale } = layout;
  if (!isRoomy) {
    return {
      shape: phoneShape(count, layout),
      minWidth: 340,
      maxColumns: Math.min(2, count),
      gap: "sm",
    };
  }
  const across = (isLandscape ? 3 : 2) + (count > FEW_STEPS ? 1 : 0);
  const maxColumns = count === 4 ? 2 : Math.min(count, across);
  const maxWidth = maxColumns * WIDEST_TILE * fontScale;
  return {
    shape: tabletShape(count, layout),
    minWidth: 180,
    maxColumns,
    gap: "lg",
    style: { alignSelf: "center", width: "100%", maxWidth, marginVertical: "auto" },
  };
}

function tabletShape(count, { isLargeText }) {
  if (count <= 2) return "poster";
  return count > FEW_STEPS || isLargeText ? "smallTile" : "tile";
}

function phoneShape(count, { height, isNarrow, isLargeOnPhone }) {
  if (isLargeOnPhone) return "stacked";
  if (isNarrow) return count === 1 ? "tile" : "snug";
  if (height < TALL_PHONE || count > 4) return "row";
  return count === 1 ? "poster" : "tall";
}
