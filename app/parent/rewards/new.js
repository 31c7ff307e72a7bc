import { RewardEditor } from "../../../components/shop";

export default function NewRewardScreen() {
  return <RewardEditor />;
}
