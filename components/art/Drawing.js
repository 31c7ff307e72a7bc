import { Image } from "expo-image";

import { drawingUri } from "./drawingUri";

// One image view, however many shapes the drawing has.
export function Drawing({ markup, size, label, style }) {
  return (
    <Image
      source={{ uri: drawingUri(markup) }}
      contentFit="contain"
      cachePolicy="memory"
      accessible={Boolean(label)}
      accessibilityLabel={label}
      style={[{ width: size, height: size }, style]}
    />
  );
}
