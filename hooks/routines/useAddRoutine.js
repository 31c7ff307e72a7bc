import { router } from "expo-router";

import { useAllowance } from "../usePlan";

/** `addRoutine({ childId?, copy? })` opens a new routine, by way of the Paywall if need be. */
export function useAddRoutine() {
  const { withRoom } = useAllowance("routines");
  return (params) => withRoom(() => router.push({ pathname: "/parent/routines/new", params }));
}
