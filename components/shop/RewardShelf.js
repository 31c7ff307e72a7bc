import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import {
  Blank,
  Button,
  Card,
  Column,
  ListGroup,
  ListRow,
  RoundButton,
  SectionHeading,
} from "../ui";
import { RewardRow } from "./RewardRow";

export function RewardShelf({ shelf }) {
  const { t } = useTranslation("shop");
  const { items, starters } = shelf;
  const onSale = items.filter(({ reward }) => reward.active);
  const switchedOff = items.filter(({ reward }) => !reward.active);

  return (
    <Column gap="lg">
      {items.length === 0 && (
        <Column>
          <SectionHeading title={t("rewards")} />
          <Card padding="xs">
            <Blank
              compact
              level={3}
              pose="carrying"
              title={t("empty.title")}
              message={t("empty.message")}
            />
          </Card>
        </Column>
      )}
      <Rewards title={t("rewards")} items={onSale} onOpen={shelf.open} />
      {starters.length > 0 && (
        <Starters ideas={starters} onAdd={shelf.addIdea} onMore={shelf.add} />
      )}
      <Rewards title={t("switchedOff")} items={switchedOff} onOpen={shelf.open} />
    </Column>
  );
}

function Rewards({ title, items, onOpen }) {
  if (items.length === 0) return null;
  return (
    <Column>
      <SectionHeading title={title} />
      <ListGroup>
        {items.map((item) => (
          <RewardRow key={item.reward.id} {...item} onPress={() => onOpen(item.reward)} />
        ))}
      </ListGroup>
    </Column>
  );
}

function Starters({ ideas, onAdd, onMore }) {
  const { t } = useTranslation("shop");
  return (
    <Column>
      <SectionHeading
        title={t("starters.title")}
        action={<Button variant="text" label={t("starters.more")} onPress={onMore} />}
      />
      <ListGroup>
        {ideas.map((idea) => (
          <ListRow
            key={idea.title}
            emoji={idea.emoji}
            title={idea.title}
            subtitle={t("coins", { count: idea.price })}
            action={
              <RoundButton
                icon={Plus}
                tone="good"
                label={t("starters.add", { title: idea.title })}
                onPress={() => onAdd(idea)}
              />
            }
          />
        ))}
      </ListGroup>
    </Column>
  );
}
