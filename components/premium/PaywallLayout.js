import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { radius, shadows, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { RoundButton } from "../ui";
import { HERO_ASPECT, PaywallHero } from "./PaywallHero";

const SIDE_SHARE = 0.48;
const TOP_SHARE = 0.18;

/** The picture is above the words, or beside them on a screen that lies on its side. */
export function PaywallLayout({ offer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const layout = useLayout();
  const { width, height, isLandscape, isWide, isLargeText } = layout;
  const offerPlace = placeOfOffer(layout);
  const sideWidth = width * SIDE_SHARE;

  return (
    <View role="main" testID="paywall" style={styles.page}>
      <RoundButton
        icon={X}
        tone="card"
        label={t("close")}
        onPress={onClose}
        style={[styles.close, { top: insets.top, left: insets.left }]}
      />
      {isLandscape && (
        <SafeAreaView
          edges={["top", "left", "bottom"]}
          style={[styles.beside, { width: sideWidth }]}
        >
          <ScrollView contentContainerStyle={[styles.scrolling, styles.column, styles.side]}>
            <PaywallHero height={Math.min((sideWidth - space.huge) / HERO_ASPECT, height * 0.33)} />
            {offerPlace === "beside" && offer}
          </ScrollView>
        </SafeAreaView>
      )}
      <SafeAreaView
        edges={isLandscape ? ["top", "right", "bottom"] : ["bottom"]}
        style={styles.fill}
      >
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scrolling}>
          {!isLandscape && (
            <View style={[styles.above, { paddingTop: insets.top + space.xl }]}>
              <PaywallHero height={height * TOP_SHARE * (isWide ? 1.3 : 1)} />
            </View>
          )}
          <View style={[styles.column, styles.words, isLargeText && styles.broad]}>
            {children}
            {offerPlace === "below" && offer}
          </View>
        </ScrollView>
        {offerPlace === "pinned" && <View style={[styles.column, styles.pinned]}>{offer}</View>}
      </SafeAreaView>
    </View>
  );
}

// Subscribe stays in sight on a phone, unless large text would leave no room for anything else.
function placeOfOffer({ isLandscape, isWide, isShort, isLargeText }) {
  if (isLargeText) return "below";
  if (isLandscape) return isShort ? "beside" : "below";
  return isWide ? "below" : "pinned";
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  fill: { flex: 1 },
  close: { position: "absolute", zIndex: 1, margin: space.md, boxShadow: shadows.resting },
  above: {
    flexGrow: 1,
    justifyContent: "center",
    paddingBottom: space.xl,
    borderBottomLeftRadius: radius.child,
    borderBottomRightRadius: radius.child,
    backgroundColor: colors.coinSoft,
  },
  beside: {
    borderTopRightRadius: radius.child,
    borderBottomRightRadius: radius.child,
    backgroundColor: colors.coinSoft,
  },
  side: { gap: space.lg, paddingTop: space.lg },
  scrolling: { flexGrow: 1, justifyContent: "center" },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.sheet,
    paddingHorizontal: space.lg,
  },
  broad: { maxWidth: sizes.form },
  words: { gap: space.lg, paddingVertical: space.xl },
  pinned: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
