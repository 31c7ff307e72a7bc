import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatDay } from "../../utils/format";
import { Wren } from "../art";
import { Moving } from "../celebrate";
import { ChunkyButton, Words } from "../ui";

const WORDS_HEIGHT = 190;
const WREN = { smallest: 64, largest: 180 };

/** Takes the emptied tray, of `height`. The wren gets whatever room the words leave. */
export function WellDone({ finishedOn, height, onReplay }) {
  const { t } = useTranslation("puzzles");
  const { fontScale } = useLayout();
  const wrenSize = Math.min(height - WORDS_HEIGHT * fontScale, WREN.largest);

  return (
    <ScrollView contentContainerStyle={styles.finish}>
      {wrenSize >= WREN.smallest && (
        <Moving move="hop" times={3}>
          <Wren pose="cheering" size={wrenSize} />
        </Moving>
      )}
      <Words variant="title" heading={2} center>
        {t("finish.title")}
      </Words>
      <ChunkyButton icon={RotateCcw} label={t("playAgain")} onPress={onReplay} />
      <Words center>{t("finish.since", { day: formatDay(finishedOn, "long") })}</Words>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  finish: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    padding: space.md,
  },
});
