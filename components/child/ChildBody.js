import { ScrollView, StyleSheet, View } from "react-native";

import { sizes, space } from "../../design";
import { useChildColumn } from "./useChildColumn";

/** What is under the band: content, and a `footer` that stays in reach. */
export function ChildBody({ footer, scroll = true, scrollProps, children }) {
  const { column, isCramped } = useChildColumn();
  return (
    <>
      {scroll ? (
        <ScrollView
          tabIndex={0}
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={[column, styles.body, styles.scrolling]}
          {...scrollProps}
        >
          {children}
        </ScrollView>
      ) : (
        <View style={[column, styles.body, styles.fill]}>{children}</View>
      )}
      {footer && <View style={[column, styles.footer, isCramped && styles.slim]}>{footer}</View>}
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  body: { gap: space.md, paddingTop: space.lg },
  scrolling: { flexGrow: 1, paddingBottom: space.lg },
  footer: { gap: space.sm, maxWidth: sizes.form, paddingTop: space.sm, paddingBottom: space.lg },
  slim: { paddingTop: space.xs, paddingBottom: space.sm },
});
