import { KeyboardAvoidingView, ScrollView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { OfflineChip } from "../shell";

/**
 * Any child's screen: a band in their colour holding `header`, a body, and a `footer` that stays in
 * reach. `tinted` colours the whole page, and `overlay` covers it. `scrollProps` go to the scroller.
 */
export function ChildFrame({
  header,
  footer,
  overlay,
  inTabs,
  tinted,
  scroll = true,
  scrollProps,
  testID,
  children,
}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide, isShort } = useLayout();
  const sides = { paddingLeft: inTabs && isWide ? 0 : insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: inTabs && !isWide ? 0 : insets.bottom };
  const column = [styles.column, isWide && styles.roomy];

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      testID={testID}
      style={[styles.page, tinted && styles.tinted]}
    >
      <View style={[styles.band, sides, { paddingTop: insets.top }]}>
        <View style={[column, isShort ? styles.slim : styles.header]}>{header}</View>
        <View style={styles.status}>
          <OfflineChip tone="inverse" />
        </View>
      </View>
      <View style={[styles.fill, sides, bottom]}>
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
        {footer && <View style={[column, styles.footer, isShort && styles.slim]}>{footer}</View>}
      </View>
      {overlay}
    </KeyboardAvoidingView>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, overflow: "hidden", backgroundColor: colors.page },
  tinted: { backgroundColor: colors.accentSoft },
  fill: { flex: 1 },
  band: {
    zIndex: 1,
    borderBottomLeftRadius: radius.child,
    borderBottomRightRadius: radius.child,
    backgroundColor: colors.accentSoft,
  },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.content,
    paddingHorizontal: space.lg,
  },
  roomy: { paddingHorizontal: space.xxl },
  header: { paddingTop: space.lg, paddingBottom: space.lg },
  slim: { paddingTop: space.xs, paddingBottom: space.xs },
  // On the band's edge, so that losing the connection moves nothing under a finger.
  status: { position: "absolute", bottom: -space.md, alignSelf: "center", pointerEvents: "none" },
  body: { gap: space.md, paddingTop: space.lg },
  scrolling: { flexGrow: 1, paddingBottom: space.lg },
  footer: { gap: space.sm, maxWidth: sizes.form, paddingTop: space.sm, paddingBottom: space.md },
}));
