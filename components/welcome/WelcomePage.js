import { useTranslation } from "react-i18next";
import { ScrollView, View } from "react-native";
import { SafeAreaView } from "react-native-safe-area-context";

import { themedStyles } from "../../context/ThemeContext";
import { sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Column, Words } from "../ui";
import { ScenePanel } from "./ScenePanel";

/** The scene, the name and the promise, with the ways in (`children`) under them. */
export function WelcomePage({ children }) {
  const { t } = useTranslation("account");
  const styles = useStyles();
  const layout = useLayout();
  const { isLandscape, isNarrow, isShort, isRoomy, isLargeText } = layout;
  const isTight = isNarrow || isShort;
  const scene = <ScenePanel plays heightShare={isNarrow ? 0.32 : 0.42} style={styles.growing} />;

  return (
    <View role="main" style={styles.page}>
      {isLandscape && scene}
      <ScrollView
        tabIndex={0}
        alwaysBounceVertical={false}
        contentContainerStyle={styles.growing}
        style={styles.scroller}
      >
        {!isLandscape && scene}
        <SafeAreaView edges={["bottom", "right"]}>
          <Column
            gap={isTight ? "lg" : "xxxl"}
            style={[
              styles.column,
              isTight && styles.tight,
              isRoomy && styles.roomy,
              isLargeText && styles.broad,
            ]}
          >
            <Column gap={isTight ? "xs" : "sm"}>
              <Words variant={nameVariant(layout)} heading={1} center>
                {t("appName")}
              </Words>
              <Words variant={isTight ? "body" : "lead"} tone="muted" center>
                {t("welcome.promise")}
              </Words>
            </Column>
            <Column gap="sm">{children}</Column>
          </Column>
        </SafeAreaView>
      </ScrollView>
    </View>
  );
}

// The largest size at which the name stays on one line.
function nameVariant({ isNarrow, isRoomy, isLargeText }) {
  if (isNarrow || isLargeText) return "title";
  return isRoomy ? "hero" : "display";
}

const useStyles = themedStyles((colors) => ({
  page: { flex: 1, flexDirection: "row", backgroundColor: colors.page },
  scroller: { flex: 1 },
  growing: { flexGrow: 1, justifyContent: "center" },
  column: {
    alignSelf: "center",
    width: "100%",
    maxWidth: sizes.sheet,
    paddingTop: space.xxxl,
    paddingBottom: space.sm,
    paddingHorizontal: space.xxl,
  },
  broad: { maxWidth: sizes.form },
  roomy: { paddingTop: space.giant, paddingBottom: space.giant },
  tight: { paddingTop: space.lg, paddingHorizontal: space.lg },
}));
