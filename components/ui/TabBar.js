import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Tab } from "./Tab";

// `header` and `footer` show only in the rail. `footer` is a function of `{ compact }`.
export function TabBar({ tabs, selected, onSelect, header, footer }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isWide, isShort, isLargeText } = useLayout();
  const compact = isShort || isLargeText;
  const railShape = compact ? "compact" : "rail";

  const list = (
    <View role="tablist" style={isWide ? !isShort && styles.spaced : styles.across}>
      {tabs.map((tab) => (
        <Tab
          key={tab.name}
          selected={tab.name === selected}
          onSelect={onSelect}
          shape={isWide ? railShape : "bar"}
          pictureOnly={isLargeText && (!isWide || isShort)}
          {...tab}
        />
      ))}
    </View>
  );

  return (
    <SafeAreaView
      role="navigation"
      aria-label={t("sections")}
      edges={["left", "bottom", isWide ? "top" : "right"]}
      style={isWide ? styles.rail : styles.bar}
    >
      {isWide ? (
        <ScrollView
          showsVerticalScrollIndicator={false}
          contentContainerStyle={compact ? styles.compact : styles.full}
        >
          {!compact && header}
          {list}
          <View style={styles.footer}>{footer?.({ compact })}</View>
        </ScrollView>
      ) : (
        list
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  bar: { borderTopWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  rail: { borderEndWidth: 1, borderColor: colors.hairline, backgroundColor: colors.card },
  across: { flexDirection: "row", padding: 6 },
  spaced: { gap: space.xs },
  full: {
    flexGrow: 1,
    gap: space.xxl,
    width: 208,
    paddingHorizontal: space.md,
    paddingVertical: space.xl,
  },
  compact: { flexGrow: 1, gap: space.xs, padding: space.sm },
  footer: { marginTop: "auto" },
}));
