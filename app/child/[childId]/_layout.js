import { Redirect, useLocalSearchParams } from "expo-router";

import { SecretGate } from "../../../components/secret";
import { FamilyGate, FamilyStack, Stack } from "../../../components/shell";
import { ChildIdContext } from "../../../context/ChildContext";
import { useFamilyState } from "../../../context/FamilyContext";
import { ChildTheme } from "../../../context/ThemeContext";
import { useEnterChildMode } from "../../../hooks/useParentMode";

export default function ChildLayout() {
  const { childId } = useLocalSearchParams();
  useEnterChildMode();
  return (
    <FamilyGate>
      <AsChild key={childId} childId={childId}>
        <SecretGate>
          <FamilyStack>
            {/* A piece carried to the right must not swipe the screen away. */}
            <Stack.Screen name="puzzle/[puzzleId]" options={{ gestureEnabled: false }} />
          </FamilyStack>
        </SecretGate>
      </AsChild>
    </FamilyGate>
  );
}

function AsChild({ childId, children }) {
  const color = useFamilyState((state) => state.tables.children.get(childId)?.color);
  if (!color) return <Redirect href="/who" />;
  return (
    <ChildIdContext value={childId}>
      <ChildTheme color={color}>{children}</ChildTheme>
    </ChildIdContext>
  );
}
