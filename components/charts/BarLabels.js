import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { Words } from "../ui";

const LABEL_WIDTH = 72;

export function BarLabels({ columns, scale, chosen, fontScale, labelled, hasCaptions }) {
  const line = scale.top;

  function words(name, index, top, text, tone) {
    const width = LABEL_WIDTH * fontScale;
    const place = {
      top,
      width,
      marginStart: -width / 2,
      start: `${(100 * (index + 0.5)) / columns.length}%`,
    };
    return (
      <View key={`${name} ${index}`} style={[styles.label, place]}>
        <Words variant="caption" tone={tone}>
          {text}
        </Words>
      </View>
    );
  }

  function labelsOf(column, index) {
    const { label, up, down, upCaption, downCaption } = column;
    const isChosen = index === chosen;
    // Among crowded bars only the chosen one is captioned, clear of its taller neighbours.
    const above = hasCaptions ? scale.baseline - scale.lengthOf(up) - line : 0;
    const below = hasCaptions ? scale.baseline + scale.lengthOf(down) : scale.bottom - line;
    const isCaptioned = hasCaptions || isChosen;
    return [
      isCaptioned && upCaption && words("up", index, above, upCaption),
      isCaptioned && down > 0 && words("down", index, below + space.xs, downCaption),
      labelled.includes(column) &&
        words("label", index, scale.bottom + space.xs, label, isChosen ? "text" : "muted"),
    ].filter(Boolean);
  }

  return columns.flatMap(labelsOf);
}

const styles = StyleSheet.create({ label: { position: "absolute", alignItems: "center" } });
