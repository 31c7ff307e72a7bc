import { InviteCodeStep, JoinAccountStep } from "../components/account";
import { useJoin } from "../hooks/account/useJoin";

export default function JoinScreen() {
  const { form, needsAccount, editCode } = useJoin();
  return needsAccount ? <JoinAccountStep onBack={editCode} /> : <InviteCodeStep form={form} />;
}
