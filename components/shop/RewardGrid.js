import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";

import { coinsToGo } from "../../domain/shop";
import { useChild } from "../../hooks/useChild";
import { useLayout } from "../../hooks/useLayout";
import { Blank, Grid } from "../ui";
import { RewardCard } from "./RewardCard";

export function RewardGrid({ rewards, onBuy, onSaveFor }) {
  const { t } = useTranslation("shop");
  const child = useDeferredValue(useChild());
  const { isRoomy } = useLayout();
  if (rewards.length === 0) {
    return <Blank chunky pose="carrying" title={t("closed.title")} message={t("closed.message")} />;
  }
  return (
    <Grid minWidth={isRoomy ? 240 : 136}>
      {rewards.map((reward) => (
        <RewardCard
          key={reward.id}
          reward={reward}
          isLarge={isRoomy}
          toGo={coinsToGo(child, reward)}
          isGoal={reward.id === child.savingForRewardId}
          onBuy={onBuy}
          onSaveFor={onSaveFor}
        />
      ))}
    </Grid>
  );
}
