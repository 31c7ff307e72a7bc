import { ChildStep, NameStep, PinStep } from "../components/setup";
import { useFamilySetup } from "../hooks/account/useFamilySetup";

export default function FamilySetupScreen() {
  const { step, back, name, choosePin, child } = useFamilySetup();
  if (step === "name") return <NameStep {...name} />;
  if (step === "pin") return <PinStep onChosen={choosePin} onBack={back} />;
  return <ChildStep {...child} onBack={back} />;
}
