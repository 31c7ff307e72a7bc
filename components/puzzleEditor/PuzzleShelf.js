import { router } from "expo-router";
import Lock from "lucide-react-native/icons/lock";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { usePhotoUri } from "../../hooks/puzzles/usePhotos";
import { usePlayers } from "../../hooks/puzzles/usePlayers";
import { useAllowance } from "../../hooks/usePlan";
import { useListed } from "../../hooks/useRecords";
import { formatList } from "../../utils/format";
import { PhotoTile } from "../photo";
import {
  Blank,
  Button,
  Card,
  CoinPill,
  Column,
  Icon,
  ListGroup,
  ListRow,
  Row,
  SectionHeading,
} from "../ui";
import { PhotoStatus } from "./PhotoStatus";

/** The puzzles section of the parent's Shop tab. */
export function PuzzleShelf() {
  const { t } = useTranslation("puzzles");
  const puzzles = useListed("puzzles");
  const { withRoom, isReadOnly } = useAllowance("puzzles");
  const add = {
    icon: Plus,
    label: t("shelf.add"),
    onPress: () => withRoom(() => router.push("/parent/puzzles/new")),
  };

  return (
    <Column>
      <SectionHeading
        title={t("title")}
        action={puzzles.length > 0 && <Button variant="text" {...add} />}
      />
      {puzzles.length > 0 ? (
        <ListGroup>
          {puzzles.map((puzzle) => (
            <ShelfRow key={puzzle.id} puzzle={puzzle} isReadOnly={isReadOnly(puzzle.id)} />
          ))}
        </ListGroup>
      ) : (
        <Card>
          <Blank
            compact
            pose="thinking"
            level={3}
            title={t("shelf.empty.title")}
            message={t("shelf.empty.message")}
            action={add}
          />
        </Card>
      )}
    </Column>
  );
}

function ShelfRow({ puzzle, isReadOnly }) {
  const { t } = useTranslation("puzzles");
  const uri = usePhotoUri(puzzle.id);
  const players = usePlayers(puzzle).filter(({ stage }) => stage !== "locked");

  function line(key, matches) {
    const names = players.filter(matches).map(({ child }) => child.name);
    return names.length > 0 && t(key, { names: formatList(names) });
  }
  const lines = [
    t(isReadOnly ? "shelf.readOnly" : "pieces", { count: puzzle.pieces }),
    players.length === 0 && t("shelf.nobody"),
    line("shelf.finishedBy", ({ finishedOn }) => finishedOn),
    line("shelf.unlockedBy", ({ finishedOn }) => !finishedOn),
  ];

  return (
    <View>
      <ListRow
        title={puzzle.title || t("untitled")}
        subtitle={lines.filter(Boolean).join("\n")}
        leading={<PhotoTile uri={uri} size={60} rounding="md" />}
        trailing={
          <Row gap="sm">
            {isReadOnly && <Icon icon={Lock} size={16} tone="muted" />}
            <CoinPill amount={puzzle.price} />
          </Row>
        }
        onPress={() => router.push(`/parent/puzzles/${puzzle.id}`)}
      />
      <PhotoStatus puzzle={puzzle} style={styles.status} />
    </View>
  );
}

const styles = StyleSheet.create({ status: { marginBottom: space.md } });
