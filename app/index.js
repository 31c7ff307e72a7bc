import { Redirect } from "expo-router";

import { useUser } from "../context/DeviceContext";
import { useIsParentMode } from "../hooks/useParentMode";

export default function Landing() {
  const user = useUser();
  const isParentMode = useIsParentMode();
  if (!user) return <Redirect href="/welcome" />;
  if (!user.familyId) return <Redirect href="/setup" />;
  return <Redirect href={isParentMode ? "/parent" : "/who"} />;
}
