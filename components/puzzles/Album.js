import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { formatDay } from "../../utils/format";
import { TickMark } from "../child";
import { PhotoTile } from "../photo";
import { ChunkyCard, Column, Words } from "../ui";
import { CardGrid } from "./CardGrid";

const TILTS = ["-1.5deg", "1.2deg", "0.8deg"];

/** Finished puzzles, stuck in like snapshots. */
export function Album({ puzzles, onOpen }) {
  const { t } = useTranslation("puzzles");
  if (puzzles.length === 0) return null;
  return (
    <Column>
      <Words variant="step" heading={2}>
        {t("album.title")}
      </Words>
      <CardGrid>
        {puzzles.map((puzzle, index) => (
          <Snapshot
            key={puzzle.id}
            puzzle={puzzle}
            tilt={TILTS[index % TILTS.length]}
            onPress={() => onOpen(puzzle)}
          />
        ))}
      </CardGrid>
    </Column>
  );
}

function Snapshot({ puzzle, tilt, onPress }) {
  const { t } = useTranslation("puzzles");
  const title = puzzle.title || t("untitled");
  const day = formatDay(puzzle.finishedOn, "dated");
  return (
    <ChunkyCard
      padding="sm"
      gap="sm"
      label={t("album.spoken", { title, day })}
      onPress={onPress}
      style={[styles.card, { transform: [{ rotate: tilt }] }]}
    >
      <PhotoTile uri={puzzle.uri}>
        <TickMark size={32} style={styles.tick} />
      </PhotoTile>
      <Column gap="none" style={styles.caption}>
        <Words variant="childLabel" center>
          {title}
        </Words>
        <Words variant="note" tone="muted" center>
          {day}
        </Words>
      </Column>
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  tick: { position: "absolute", right: space.sm, bottom: space.sm },
  caption: { paddingBottom: space.xs },
});
