import { useTranslation } from "react-i18next";

import { useMoments } from "../../hooks/useMoments";
import { ShowMore } from "../lists";
import { Button, Column, ListGroup, ListRow, SectionHeading } from "../ui";

export function ForgottenRuns({ items, actions }) {
  const { t } = useTranslation("approvals");
  const { day } = useMoments();
  if (items.length === 0) return null;
  return (
    <Column>
      <SectionHeading title={t("forgotten")} />
      <ShowMore as={ListGroup} step={5}>
        {items.map(({ id, run, title, emoji, child: { name } }) => (
          <ListRow
            key={id}
            emoji={emoji}
            title={title}
            subtitle={t("byline", { name, when: day(run.date) })}
            action={
              <Button
                variant="soft"
                label={t("markDone")}
                aria-label={t("markDoneFor", { title, name })}
                onPress={() => actions.markDone(run)}
              />
            }
          />
        ))}
      </ShowMore>
    </Column>
  );
}
