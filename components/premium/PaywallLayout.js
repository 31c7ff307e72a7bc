import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView, useSafeAreaInsets } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { RoundButton } from "../ui";
import { HERO_ASPECT, PaywallHero } from "./PaywallHero";

const SIDE_SHARE = 0.42;
const TOP_SHARE = 0.18;

/** The picture is above the words, or beside them on a screen that lies on its side. */
export function PaywallLayout({ offer, onClose, children }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height, isLandscape, isWide, isLargeText } = useLayout();
  const isOfferPinned = !isLandscape && !isWide && !isLargeText;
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
        <View style={[styles.hero, styles.beside, { width: sideWidth, paddingLeft: insets.left }]}>
          <PaywallHero height={(sideWidth - insets.left - space.huge) / HERO_ASPECT} />
        </View>
      )}
      <SafeAreaView
        edges={isLandscape ? ["top", "right", "bottom"] : ["bottom"]}
        style={styles.fill}
      >
        <ScrollView tabIndex={0} bounces={false} contentContainerStyle={styles.scrolling}>
          {!isLandscape && (
            <View style={[styles.hero, styles.above, { paddingTop: insets.top + space.xl }]}>
              <PaywallHero height={height * TOP_SHARE * (isWide ? 1.3 : 1)} />
            </View>
          )}
          <View style={[styles.column, styles.words]}>
            {children}
            {!isOfferPinned && offer}
          </View>
        </ScrollView>
        {isOfferPinned && <View style={[styles.column, styles.pinned]}>{offer}</View>}
      </SafeAreaView>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  fill: { flex: 1 },
  close: { position: "absolute", zIndex: 1, margin: space.md },
  hero: {
    alignItems: "center",
    justifyContent: "center",
    borderBottomRightRadius: radius.child,
    backgroundColor: colors.coinSoft,
  },
  above: { flexGrow: 1, paddingBottom: space.xl, borderBottomLeftRadius: radius.child },
  beside: { borderTopRightRadius: radius.child },
  scrolling: { flexGrow: 1, justifyContent: "center" },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.sheet,
    paddingHorizontal: space.lg,
  },
  words: { gap: space.lg, paddingVertical: space.xl },
  pinned: { paddingTop: space.md, borderTopWidth: 1, borderTopColor: colors.hairline },
}));
