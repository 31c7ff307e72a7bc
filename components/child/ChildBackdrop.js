import { KeyboardAvoidingView, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { OfflineChip } from "../shell";
import { useChildColumn } from "./useChildColumn";

/** A band in the child's colour holding `header`. `tinted` colours the whole page; `overlay` covers it. */
export function ChildBackdrop({ header, overlay, inTabs, tinted, children }) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { isWide } = useLayout();
  const { column, isCramped } = useChildColumn();
  const sides = { paddingLeft: inTabs && isWide ? 0 : insets.left, paddingRight: insets.right };
  const bottom = { paddingBottom: inTabs && !isWide ? 0 : insets.bottom };

  return (
    <KeyboardAvoidingView
      role="main"
      behavior="padding"
      style={[styles.page, tinted && styles.tinted]}
    >
      <View style={[styles.band, tinted && styles.clear, sides, { paddingTop: insets.top }]}>
        <View style={[column, isCramped ? styles.slim : styles.header]}>{header}</View>
        <View style={[styles.status, tinted && styles.raised]}>
          <OfflineChip tone="inverse" />
        </View>
      </View>
      <View style={[styles.fill, sides, bottom]}>{children}</View>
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
  clear: { backgroundColor: "transparent" },
  header: { paddingVertical: space.lg },
  slim: { paddingVertical: space.sm },
  // On the band's edge, so that losing the connection moves nothing under a finger.
  status: { position: "absolute", bottom: -space.md, alignSelf: "center", pointerEvents: "none" },
  raised: { bottom: space.xxl },
}));
