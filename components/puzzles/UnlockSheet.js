import { useTranslation } from "react-i18next";

import { Sheet } from "../ui";
import { PuzzleOffer } from "./PuzzleOffer";
import { UnlockButton } from "./UnlockButton";

export function UnlockSheet({ puzzle, onClose, ...actions }) {
  const { t } = useTranslation("puzzles");
  const question = t(puzzle.coinsLeft < 0 ? "offer.notYet" : "offer.question");
  return (
    <Sheet
      title={puzzle.stage === "locked" ? question : puzzle.title || t("offer.yours")}
      footer={<UnlockButton puzzle={puzzle} {...actions} />}
      onClose={onClose}
    >
      <PuzzleOffer puzzle={puzzle} />
    </Sheet>
  );
}
