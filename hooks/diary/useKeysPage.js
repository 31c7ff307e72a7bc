import { useFamilyState } from "../../context/FamilyContext";
import { useKeys } from "./useKeys";

export function useKeysPage() {
  const { status, keys } = useKeys();
  const held = new Set(keys.map(({ version }) => version));
  const hasLockedEntries = useFamilyState(({ tables }) =>
    [...tables.entries.values()].some((entry) => !held.has(entry.keyVersion)),
  );
  return {
    status,
    isSettled: status === "ready" || status === "locked",
    hasCurrentKey: status === "ready",
    hasAnyKey: keys.length > 0,
    lacksAKey: status === "locked" || hasLockedEntries,
  };
}
