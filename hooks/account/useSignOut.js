import { useMutation } from "@tanstack/react-query";

import { usePreference, useSession } from "../../context/DeviceContext";

export function useSignOut() {
  const session = useSession();
  const [deviceId] = usePreference("deviceId");
  return useMutation({ mutationFn: () => session.signOut(deviceId) });
}
