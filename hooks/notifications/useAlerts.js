import { useQuery } from "@tanstack/react-query";
import { Platform } from "react-native";

import { usePreference, useSession } from "../../context/DeviceContext";
import { useOpenFamily } from "../../context/FamilyContext";
import { useServices } from "../../context/ServicesContext";
import { useRemembered } from "../useRemembered";
import { useServerConfig } from "../useServerConfig";

const RETRY_MS = 60_000;

/** Whether the server can send approval alerts to this device, and whether it wants them. */
export function useAlerts() {
  const { push } = useServices();
  const config = useServerConfig();
  const [isWanted, setWanted] = useRemembered("wantsAlerts", true);
  return { isOffered: Boolean(push && config?.push.includes(Platform.OS)), isWanted, setWanted };
}

/** Tells the server where to send alerts, and again on each return, since a token can change. */
export function useAlertRegistration() {
  const { push } = useServices();
  const { api } = useSession();
  const { scope } = useOpenFamily();
  const [id] = usePreference("deviceId");
  const { isOffered, isWanted } = useAlerts();

  useQuery({
    queryKey: ["alertRegistration", scope, isWanted],
    enabled: isOffered,
    async queryFn({ signal }) {
      const pushToken = isWanted ? await push.register() : null;
      await api.post("/devices", { id, pushToken, platform: Platform.OS }, { signal });
      return null;
    },
    refetchOnWindowFocus: "always",
    refetchInterval: ({ state }) => Boolean(state.error) && RETRY_MS,
    retry: false,
    gcTime: 0,
    notifyOnChangeProps: [],
  });
}
