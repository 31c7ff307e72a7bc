import { useTranslation } from "react-i18next";

import { useMoments } from "../../hooks/useMoments";
import { ShowMore } from "../lists";
import { CoinPill, Column, EmojiTile, Grid, SectionHeading, Words } from "../ui";
import { DecisionCard } from "./DecisionCard";

export function PendingPurchases({ items, actions }) {
  const { t } = useTranslation("approvals");
  const { moment } = useMoments();
  if (items.length === 0) return null;
  return (
    <Column>
      <Column gap="none">
        <SectionHeading title={t("rewards")} />
        <Words variant="note" tone="muted">
          {t("rewardsHint")}
        </Words>
      </Column>
      <ShowMore as={Grid} minWidth={320} step={8}>
        {items.map(({ id, purchase, child, at }) => (
          <DecisionCard
            key={id}
            title={purchase.title}
            name={child.name}
            subtitle={t("byline", { name: child.name, when: moment(at) })}
            leading={<EmojiTile round emoji={purchase.emoji} size={44} />}
            trailing={<CoinPill amount={purchase.price} />}
            onApprove={() => actions.fulfil(purchase, child)}
            onReject={() => actions.decline(purchase, child)}
          />
        ))}
      </ShowMore>
    </Column>
  );
}
