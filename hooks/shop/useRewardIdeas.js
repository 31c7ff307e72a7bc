import { useTranslation } from "react-i18next";

import { REWARD_IDEAS } from "../../constants/rewardIdeas";
import { priceOfDays } from "../../domain/shop";
import { useListed } from "../useRecords";
import { useEarnings } from "./useEarnings";

/** The matching ideas that are not in the shop yet, priced by what this family's children earn. */
export function useRewardIdeas(matches) {
  const { t } = useTranslation("shop");
  const { earnings } = useEarnings();
  const stocked = new Set(useListed("rewards").map((reward) => reward.title));
  return REWARD_IDEAS.filter(matches)
    .map(({ key, emoji, days }) => {
      return { title: t(`ideas.${key}`), emoji, price: priceOfDays(days, earnings) };
    })
    .filter((idea) => !stocked.has(idea.title))
    .sort((a, b) => a.price - b.price);
}
