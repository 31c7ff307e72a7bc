import { ParentGate } from "../../components/pin";
import { FamilyGate, FamilyStack, OfflineChip } from "../../components/shell";
import { PageStatus } from "../../components/ui";

const STATUS = <OfflineChip />;

export default function ParentLayout() {
  return (
    <FamilyGate>
      <ParentGate>
        <PageStatus value={STATUS}>
          <FamilyStack />
        </PageStatus>
      </ParentGate>
    </FamilyGate>
  );
}
