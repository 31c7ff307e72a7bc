import { StyleSheet } from "react-native";

import { sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";

const ROOMY_HEIGHT = 700;

/** The style that lines up a child's header, body and footer, and whether height is scarce. */
export function useChildColumn() {
  const { isWide, height } = useLayout();
  return { column: [styles.column, isWide && styles.wide], isCramped: height < ROOMY_HEIGHT };
}

const styles = StyleSheet.create({
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.content,
    paddingHorizontal: space.lg,
  },
  wide: { paddingHorizontal: space.xxl },
});
