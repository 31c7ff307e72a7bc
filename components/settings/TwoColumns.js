import { useDeferredValue } from "react";
import { StyleSheet } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { Column } from "../ui";

// Beside the rail, each column is then about as wide as a phone.
const WIDTH_FOR_TWO = 1000;

/** Two children, side by side where there is room. Rotating remounts neither. */
export function TwoColumns({ children: [first, second] }) {
  const { width, fontScale } = useLayout();
  const isSideBySide = width >= WIDTH_FOR_TWO * fontScale;
  // Stacked, the second starts below the fold, so the first paint need not wait for it.
  const showsSecond = useDeferredValue(true, isSideBySide);
  return (
    <Column gap="xxl" style={isSideBySide && styles.sideBySide}>
      <Column gap="xxl" grow={isSideBySide}>
        {first}
      </Column>
      <Column gap="xxl" grow={isSideBySide}>
        {showsSecond && second}
      </Column>
    </Column>
  );
}

const styles = StyleSheet.create({ sideBySide: { flexDirection: "row" } });
