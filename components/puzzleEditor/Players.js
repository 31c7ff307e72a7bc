import { useTranslation } from "react-i18next";

import { usePlayers } from "../../hooks/puzzles/usePlayers";
import { formatDay } from "../../utils/format";
import { Avatar, Column, ListGroup, ListRow, SectionHeading } from "../ui";

export function Players({ puzzle }) {
  const { t } = useTranslation("puzzles");
  const players = usePlayers(puzzle);
  if (players.length === 0) return null;

  function standing({ stage, progress, finishedOn }) {
    if (finishedOn) return t("players.finished", { day: formatDay(finishedOn, "dated") });
    if (stage !== "started") return t(`players.${stage}`);
    return t("progress.spoken", { placed: progress.placedPieces.length, count: puzzle.pieces });
  }

  return (
    <Column gap="sm">
      <SectionHeading title={t("players.title")} />
      <ListGroup>
        {players.map((player) => (
          <ListRow
            key={player.child.id}
            leading={<Avatar child={player.child} size={36} />}
            title={player.child.name}
            subtitle={standing(player)}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
