import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { Words } from "../ui";

const LABEL_WIDTH = 72;
// A chart's width is estimated from the window's, which spares a second render after layout.
const CHARACTER_WIDTH = 7;
const GUTTERS = 66;
const PANEL_WIDTH = 300;

/** Which columns have room for their label, and whether every bar has room for its captions. */
export function fitLabels(columns, { width, fontScale, isWide }) {
  const room = Math.min(width - GUTTERS, isWide ? Math.max(PANEL_WIDTH, width / 2.8) : Infinity);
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
