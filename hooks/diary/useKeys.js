import { useQuery, useQueryClient } from "@tanstack/react-query";
import { useMemo } from "react";

import { usePreference } from "../../context/DeviceContext";
import { useFamilyState, useOpenFamily } from "../../context/FamilyContext";
import { useServices } from "../../context/ServicesContext";
import { fingerprintOf, isStartingKey, keyringOf } from "../../services/keys";
import { useFamily } from "../useRecords";

const NO_KEYS = [];

export function useKeyring() {
  const { secrets } = useServices();
  const family = useOpenFamily();
  const [deviceId] = usePreference("deviceId");
  return useMemo(() => keyringOf({ secrets, deviceId, family }), [secrets, deviceId, family]);
}

/**
 * Every key this device holds, and the `current` one, which seals new entries. `status` is "ready"
 * with that key, "locked" without it, or else "loading", "failed", or "starting" while the server
 * has yet to accept one.
 */
export function useKeys() {
  const queryClient = useQueryClient();
  const keyring = useKeyring();
  const { scope } = useOpenFamily();
  const { keyCheck } = useFamily();
  const acceptedCheck = useFamilyState(isStartingKey) ? null : keyCheck;

  const query = useQuery({
    queryKey: ["keys", scope, acceptedCheck],
    queryFn: () => keyring.gather(),
    staleTime: Infinity,
    gcTime: 0,
  });
  const keys = query.data ?? NO_KEYS;
  const current = useMemo(
    () => keys.find(({ key }) => fingerprintOf(key) === acceptedCheck),
    [keys, acceptedCheck],
  );

  function statusOf() {
    if (current) return "ready";
    if (query.isError) return "failed";
    if (!acceptedCheck) return "starting";
    return query.data ? "locked" : "loading";
  }

  async function receive(received) {
    queryClient.setQueriesData({ queryKey: ["keys", scope] }, await keyring.gather(received));
  }

  return { status: statusOf(), keys, current, receive, retry: () => query.refetch() };
}
