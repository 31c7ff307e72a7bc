import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Row } from "../ui";

const NARROWEST_PANEL = 330;

/** Two panels side by side where there is room, and else one above the other. */
export function Pair({ children }) {
  const flexBasis = NARROWEST_PANEL * useLayout().fontScale;
  return (
    <Row wrap align="stretch">
      {Children.map(children, (panel) => (
        <View style={[styles.half, { flexBasis }]}>{panel}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, gap: space.md } });
