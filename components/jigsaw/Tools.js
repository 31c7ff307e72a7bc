import ChevronsDown from "lucide-react-native/icons/chevrons-down";
import ChevronsRight from "lucide-react-native/icons/chevrons-right";
import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import Puzzle from "lucide-react-native/icons/puzzle";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Pill, RoundButton, Row } from "../ui";

const GUIDE_ICONS = { picture: Eye, outlines: Puzzle, none: EyeOff };

export function Tools({ game, table }) {
  const { t } = useTranslation("puzzles");
  const { isNarrow, isLargeText } = useLayout();
  const isTight = isNarrow || isLargeText;
  const figures = { placed: game.placed.length, count: game.cut.pieces.length };

  return (
    <Row gap="sm">
      <Pill
        tone="card"
        size={isLargeText ? "small" : "medium"}
        emoji={isTight ? undefined : "🧩"}
        label={t(isTight ? "progress.short" : "progress.medium", figures)}
        spoken={t("progress.spoken", figures)}
        style={styles.count}
      />
      <RoundButton
        size="child"
        icon={GUIDE_ICONS[game.guide]}
        label={t(`play.guide.${game.guide}`)}
        onPress={game.switchGuide}
      />
      <RoundButton size="child" emoji="💡" label={t("play.hint")} onPress={game.hint} />
      {table.canScroll && (
        <RoundButton
          size="child"
          tone="accent"
          icon={table.layout.tray.isBeside ? ChevronsDown : ChevronsRight}
          label={t("play.more")}
          onPress={table.showMore}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  count: {
    flexShrink: 1,
    minHeight: sizes.childTarget,
    marginEnd: "auto",
    paddingStart: space.md,
    paddingEnd: space.md,
  },
});
