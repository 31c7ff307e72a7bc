import Play from "lucide-react-native/icons/play";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, space } from "../../design";
import { cutPuzzle } from "../../domain/jigsaw/cut";
import { WrenSays } from "../child";
import { Ghost, PlacedPieces } from "../jigsaw";
import { PhotoTile } from "../photo";
import { ChunkyCard, CoinPill, Column, Meter, Pill, Row, Words } from "../ui";
import { CardGrid } from "./CardGrid";
import { Frost } from "./Frost";

/** The puzzles to carry on with, to begin and to unlock, and a word about the last of them. */
export function PuzzleCards({ puzzles, onOpen }) {
  const { t } = useTranslation("puzzles");
  return (
    <>
      {puzzles.length > 0 && (
        <CardGrid>
          {puzzles.map((puzzle) => (
            <PuzzleCard key={puzzle.id} puzzle={puzzle} onPress={() => onOpen(puzzle)} />
          ))}
        </CardGrid>
      )}
      <WrenSays message={t(`tab.wren.${puzzles.at(-1)?.stage ?? "finished"}`)} />
    </>
  );
}

function PuzzleCard({ puzzle, onPress }) {
  const { t } = useTranslation("puzzles");
  const { title, stage, price, coinsLeft, pieces, progress } = puzzle;
  const isLocked = stage === "locked";
  const shortfall = isLocked && coinsLeft < 0 && t("moreCoins", { count: -coinsLeft });
  const figures = { placed: progress?.placedPieces.length ?? 0, count: pieces };
  const spoken = isLocked
    ? [t("tab.locked"), t("coins", { count: price }), shortfall]
    : [title || t("untitled"), t("progress.spoken", figures)];

  return (
    <ChunkyCard
      padding="sm"
      gap="xs"
      label={spoken.filter(Boolean).join(", ")}
      onPress={onPress}
      style={styles.card}
    >
      <Cover puzzle={puzzle} />
      <Column gap="none" align="center" justify="center" style={styles.foot}>
        {isLocked && <CoinPill size="medium" tone="plain" amount={price} />}
        {shortfall && (
          <Words variant="label" tone="muted" center>
            {shortfall}
          </Words>
        )}
        {stage === "new" && <Pill size="medium" tone="link" icon={Play} label={t("tab.play")} />}
        {stage === "started" && (
          <Row gap="sm" style={styles.progress}>
            <Meter grow height={12} value={figures.placed} max={pieces} />
            <Words variant="childLabel">{t("progress.short", figures)}</Words>
          </Row>
        )}
      </Column>
    </ChunkyCard>
  );
}

function Cover({ puzzle: { id, pieces, stage, uri, progress } }) {
  if (!uri || stage === "new") return <PhotoTile uri={uri} />;
  return (
    <PhotoTile>
      {stage === "locked" ? (
        <Frost uri={uri} />
      ) : (
        <>
          <Ghost uri={uri} />
          <PlacedPieces cut={cutPuzzle(id, pieces)} uri={uri} placed={progress.placedPieces} />
        </>
      )}
    </PhotoTile>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  foot: { flexGrow: 1, minHeight: sizes.target },
  progress: { alignSelf: "stretch", paddingHorizontal: space.sm },
});
