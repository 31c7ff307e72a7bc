import { useUser } from "../context/DeviceContext";
import { useIsParentMode } from "./useParentMode";

/** The address at which the app opens for whoever is holding it. */
export function useLanding() {
  const user = useUser();
  const isParentMode = useIsParentMode();
  if (!user) return "/welcome";
  if (!user.familyId) return "/setup";
  return isParentMode ? "/parent" : "/who";
}
