import { View } from "react-native";

import { space, textScale } from "../../design";

export function Grid({ minWidth, maxColumns = 12, gap = "md", style, ...rest }) {
  const share = `(100% - ${space[gap] * (maxColumns - 1) + 1}px) / ${maxColumns}`;
  const narrowest = `min(100%, max(${minWidth * textScale}px, ${share}))`;
  const gridTemplateColumns = `repeat(auto-fill, minmax(${narrowest}, 1fr))`;
  return (
    <View style={[{ display: "grid", gap: space[gap], gridTemplateColumns }, style]} {...rest} />
  );
}
