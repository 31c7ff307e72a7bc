import { memo } from "react";

import { useTheme } from "../../context/ThemeContext";

const KEEP_SIZE = { flexShrink: 0 };

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  tone = "text",
  strokeWidth = 2.2,
}) {
  const { colors } = useTheme();
  return (
    <Glyph
      aria-hidden
      size={size}
      color={colors[tone]}
      strokeWidth={strokeWidth}
      style={KEEP_SIZE}
    />
  );
});
