import { RewardEditor } from "../../../components/shop";

export default function NewReward() {
  return <RewardEditor />;
}
