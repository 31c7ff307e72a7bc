import { ChildPicker } from "../components/childPicker";
import { FamilyGate } from "../components/shell";
import { useEnterChildMode } from "../hooks/useParentMode";

export default function ChildPickerScreen() {
  useEnterChildMode();
  return (
    <FamilyGate>
      <ChildPicker />
    </FamilyGate>
  );
}
