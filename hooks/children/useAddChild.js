import { router } from "expo-router";

import { useAllowance } from "../usePlan";

export function useAddChild() {
  const { withRoom } = useAllowance("children");
  return () => withRoom(() => router.push("/parent/children/new"));
}
