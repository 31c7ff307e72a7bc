import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { IDEA_GROUPS } from "../../constants/rewardIdeas";
import { useRewardIdeas } from "../../hooks/shop/useRewardIdeas";
import { Chip, CoinPill, Column, ListGroup, ListRow, Row, SectionHeading } from "../ui";

/** Offered while the title is blank. */
export function RewardIdeas({ control, onPick }) {
  const { t } = useTranslation("shop");
  const [group, setGroup] = useState(IDEA_GROUPS[0]);
  const ideas = useRewardIdeas((idea) => idea.group === group);
  const isBlank = useWatch({ control, name: "title", compute: (title) => title === "" });
  if (!isBlank) return null;

  return (
    <Column>
      <SectionHeading title={t("editor.ideas")} />
      <Row wrap gap="sm" role="radiogroup" aria-label={t("editor.ideas")}>
        {IDEA_GROUPS.map((name) => (
          <Chip
            key={name}
            role="radio"
            label={t(`ideaGroups.${name}`)}
            selected={name === group}
            onPress={() => setGroup(name)}
          />
        ))}
      </Row>
      <ListGroup>
        {ideas.map((idea) => (
          <ListRow
            key={idea.title}
            emoji={idea.emoji}
            title={idea.title}
            trailing={<CoinPill amount={idea.price} />}
            onPress={() => onPick(idea)}
          />
        ))}
        {ideas.length === 0 && <ListRow emoji="👏" title={t("editor.allStocked")} />}
      </ListGroup>
    </Column>
  );
}
