import { StyleSheet } from "react-native";

import { sizes } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Column } from "../ui";

/** A big `picture` in the middle of the screen, with words below it, or beside it when turned. */
export function Scene({ picture, children }) {
  const { isLandscape, isNarrow, isShort } = useLayout();
  const upright = isNarrow ? "sm" : "xl";
  return (
    <Column
      align={isShort && isLandscape ? "flex-start" : "center"}
      justify="center"
      gap={isLandscape ? "xxxl" : upright}
      style={[styles.scene, isLandscape && styles.sideways]}
    >
      {picture}
      <Column align="center" gap={isNarrow || isShort ? "sm" : "lg"} style={styles.words}>
        {children}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({
  scene: { flexGrow: 1 },
  sideways: { flexDirection: "row" },
  words: { alignSelf: "center", flexShrink: 1, width: "100%", maxWidth: sizes.sheet },
});
