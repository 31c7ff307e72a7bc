import { useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { Jigsaw } from "../../../../components/dragging";
import { PuzzleOffer, UnlockButton } from "../../../../components/puzzles";
import { Blank, Loading } from "../../../../components/ui";
import { useChildPuzzles } from "../../../../hooks/puzzles/useChildPuzzles";
import { goBack } from "../../../../services/navigation";

export default function PuzzlePlayScreen() {
  const { t } = useTranslation("puzzles");
  const { puzzleId } = useLocalSearchParams();
  const { child, isLoaded, puzzles, unlock } = useChildPuzzles();
  const puzzle = puzzles.find(({ id }) => id === puzzleId);
  const page = { title: t("untitled"), onBack: () => goBack(`/child/${child.id}/puzzles`) };

  if (!puzzle?.uri) {
    const why = puzzle ? "onItsWay" : "gone";
    const words = { title: t(`play.${why}.title`), message: t(`play.${why}.message`) };
    return (
      <ChildPage {...page}>
        {isLoaded ? <Blank chunky pose="thinking" {...words} /> : <Loading />}
      </ChildPage>
    );
  }
  if (puzzle.stage === "locked") {
    return (
      <ChildPage {...page} footer={<UnlockButton puzzle={puzzle} onUnlock={unlock} />}>
        <PuzzleOffer page puzzle={puzzle} />
      </ChildPage>
    );
  }
  return <Jigsaw {...page} title={puzzle.title || page.title} puzzle={puzzle} childId={child.id} />;
}
