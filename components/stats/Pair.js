import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Row } from "../ui";

/** Two panels side by side where each can have `minWidth`, and else one above the other. */
export function Pair({ minWidth = 270, children }) {
  const flexBasis = minWidth * useLayout().fontScale;
  return (
    <Row wrap align="stretch">
      {Children.map(children, (panel) => (
        <View style={[styles.half, { flexBasis }]}>{panel}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ half: { flexGrow: 1, flexShrink: 1, gap: space.md } });
