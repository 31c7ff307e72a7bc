import { useLocalSearchParams } from "expo-router";

import { NotFound } from "../../../components/shell";
import { RewardEditor } from "../../../components/shop";
import { isListed } from "../../../domain/tables";
import { useRecord } from "../../../hooks/useRecords";

export default function EditRewardScreen() {
  const reward = useRecord("rewards", useLocalSearchParams().id);
  return isListed(reward) ? <RewardEditor reward={reward} /> : <NotFound />;
}
