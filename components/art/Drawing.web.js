import { StyleSheet, unstable_createElement as createElement } from "react-native";

import { squareOf } from "../../design";
import { drawingUri } from "./drawingUri";

// A bare <img> shows on the first paint; Image components wait for a load event and render again.
export function Drawing({ markup, size, label = "", style }) {
  return createElement("img", {
    src: drawingUri(markup),
    alt: label,
    style: [styles.picture, squareOf(size), style],
  });
}

const styles = StyleSheet.create({
  picture: { flexShrink: 0, position: "relative", pointerEvents: "none", userSelect: "none" },
});
