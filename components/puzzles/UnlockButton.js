import KeyRound from "lucide-react-native/icons/key-round";
import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";

import { ChunkyButton } from "../ui";

/** Stays one button as the puzzle opens, so a double tap cannot skip the reveal. */
export function UnlockButton({ puzzle, onUnlock, onPlay }) {
  const { t } = useTranslation("puzzles");
  if (puzzle.stage !== "locked") {
    return <ChunkyButton large icon={Play} label={t("tab.play")} onPress={() => onPlay(puzzle)} />;
  }
  if (puzzle.coinsLeft < 0) {
    return <ChunkyButton large disabled label={t("moreCoins", { count: -puzzle.coinsLeft })} />;
  }
  return (
    <ChunkyButton
      large
      icon={KeyRound}
      label={t("offer.unlock")}
      onPress={() => onUnlock(puzzle)}
    />
  );
}
