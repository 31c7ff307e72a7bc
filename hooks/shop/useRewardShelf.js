import { router } from "expo-router";

import { STARTER_IDEAS } from "../../constants/rewardIdeas";
import { newId } from "../../services/random";
import { useCommand } from "../useCommand";
import { useAllowance } from "../usePlan";
import { useListed, useRecordsWhere } from "../useRecords";
import { useEarnings } from "./useEarnings";
import { useRewardIdeas } from "./useRewardIdeas";

export function useRewardShelf() {
  const send = useCommand();
  const rewards = useListed("rewards");
  const children = useListed("children");
  const waiting = useRecordsWhere("purchases", ({ status }) => status === "pending");
  const { isReadOnly, withRoom } = useAllowance("rewards");
  const { describeEffort } = useEarnings();
  const isSparse = rewards.length < STARTER_IDEAS.length;
  const starters = useRewardIdeas(({ key }) => isSparse && STARTER_IDEAS.includes(key));

  return {
    items: rewards.map((reward) => ({
      reward,
      effort: describeEffort(reward.price),
      savers: children.filter((child) => child.savingForRewardId === reward.id),
      isReadOnly: isReadOnly(reward.id),
    })),
    starters,
    waitingCount: waiting.length,
    open: (reward) => router.push(`/parent/rewards/${reward.id}`),
    add: () => withRoom(() => router.push("/parent/rewards/new")),
    addIdea: (idea) => send("reward.save", { id: newId(), ...idea }),
    openApprovals: () => router.navigate("/parent/approvals"),
  };
}
