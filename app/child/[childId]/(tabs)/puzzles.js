import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { useDraggingSoon } from "../../../../components/dragging";
import { Album, PuzzleCards, UnlockSheet } from "../../../../components/puzzles";
import { Blank, Loading } from "../../../../components/ui";
import { usePuzzlesTab } from "../../../../hooks/puzzles/usePuzzlesTab";

export default function PuzzlesScreen() {
  useDraggingSoon();
  const { t } = useTranslation("puzzles");
  return (
    <ChildPage title={t("title")}>
      <Puzzles />
    </ChildPage>
  );
}

function Puzzles() {
  const { t } = useTranslation("puzzles");
  const { isLoaded, isEmpty, toPlay, album, offered, open, unlock, closeOffer } = usePuzzlesTab();
  if (!isLoaded) return <Loading />;
  if (isEmpty) {
    return (
      <Blank chunky pose="thinking" title={t("tab.empty.title")} message={t("tab.empty.message")} />
    );
  }
  return (
    <>
      <PuzzleCards puzzles={toPlay} onOpen={open} />
      <Album puzzles={album} onOpen={open} />
      {offered && (
        <UnlockSheet puzzle={offered} onUnlock={unlock} onPlay={open} onClose={closeOffer} />
      )}
    </>
  );
}
