import { memo, useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { useMoments } from "../../hooks/useMoments";
import { ShowMore } from "../lists";
import { Button, Column, ListGroup, ListRow, SectionHeading } from "../ui";
import { looksTheSame } from "./looksTheSame";

export function RecentDecisions({ items: latest, actions }) {
  const { t } = useTranslation("approvals");
  // The cards above are painted first.
  const items = useDeferredValue(latest, []);
  if (items.length === 0) return null;
  return (
    <Column>
      <SectionHeading title={t("recent.title")} />
      <ShowMore as={ListGroup} step={5}>
        {items.map((item) => (
          <Decision key={item.id} {...item} onUndo={actions.undo} />
        ))}
      </ShowMore>
    </Column>
  );
}

const Decision = memo(function Decision({
  run,
  title,
  emoji,
  child: { name },
  outcome,
  at,
  canUndo,
  onUndo,
}) {
  const { t } = useTranslation("approvals");
  const { moment } = useMoments();
  return (
    <ListRow
      emoji={emoji}
      title={t("recent.what", { title, name })}
      subtitle={t(`recent.${outcome}`, { when: moment(at) })}
      action={
        canUndo && (
          <Button
            variant="text"
            label={t("undo")}
            aria-label={t("undoFor", { title, name })}
            onPress={() => onUndo(run)}
          />
        )
      }
    />
  );
}, looksTheSame);
