import { router, useNavigation } from "expo-router";

import { FamilyGate } from "../components/shell";
import { Button, Page } from "../components/ui";
import { useEnterChildMode } from "../hooks/useParentMode";
import { useListed } from "../hooks/useRecords";

export default function ChildPickerScreen() {
  useEnterChildMode();
  return (
    <FamilyGate>
      <Picker />
    </FamilyGate>
  );
}

function Picker() {
  const navigation = useNavigation();
  return (
    <Page title="Who's here?">
      {useListed("children").map((child) => (
        <Button
          key={child.id}
          label={child.name}
          onPress={() => router.push(`/child/${child.id}`)}
        />
      ))}
      <Button label="Grown-ups" onPress={() => navigation.popTo("parent")} />
    </Page>
  );
}
