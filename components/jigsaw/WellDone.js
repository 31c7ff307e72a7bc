import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatDay } from "../../utils/format";
import { Wren } from "../art";
import { Moving } from "../celebrate";
import { ChunkyButton, Column, Words } from "../ui";

const WORDS = { width: 300, height: 190 };
const WREN = { smallest: 64, largest: 240 };

/** Takes the emptied tray. The wren gets whatever room the words leave, above them or beside them. */
export function WellDone({ finishedOn, tray: { width, height }, onReplay }) {
  const { t } = useTranslation("puzzles");
  const { fontScale, isNarrow, isRoomy, isLargeText } = useLayout();
  const above = height - WORDS.height * fontScale;
  const beside = Math.min(width - WORDS.width * fontScale, height) - 2 * space.xxxl;
  const wrenSize = Math.min(Math.max(above, beside), WREN.largest);

  return (
    <ScrollView contentContainerStyle={[styles.stage, beside > above && styles.sideways]}>
      {wrenSize >= WREN.smallest && (
        <Moving move="hop" times={3}>
          <Wren pose="cheering" size={wrenSize} />
        </Moving>
      )}
      <Column align="center" gap="sm" style={styles.words}>
        <Words variant={isRoomy && !isLargeText ? "display" : "title"} heading={2} center>
          {t("finish.title")}
        </Words>
        <ChunkyButton
          icon={isNarrow && isLargeText ? undefined : RotateCcw}
          label={t("playAgain")}
          onPress={onReplay}
        />
        <Words center>{t("finish.since", { day: formatDay(finishedOn, "long") })}</Words>
      </Column>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  stage: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.md,
  },
  sideways: { flexDirection: "row", gap: space.xxl },
  words: { maxWidth: "100%" },
});
