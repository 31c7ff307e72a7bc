import { onlineManager, useQuery } from "@tanstack/react-query";
import { useEffect, useRef } from "react";

import { useOpenFamily } from "../context/FamilyContext";
import { showToast } from "../services/toast";
import { describeRefusal } from "../utils/describeError";

const POLL_MS = 2000;
const LONGEST_BACKOFF_MS = 5000;
// Long enough for the tap to be painted before the request is built.
const SEND_DELAY_MS = 100;

/** Keeps the open family synced and on time while the app is in the foreground. */
export function useSyncLoop() {
  const { scope, store, remembered, sync, keepTime } = useOpenFamily();
  const failures = useRef(0);

  const { refetch } = useQuery({
    queryKey: ["sync", scope],
    async queryFn() {
      failures.current += 1;
      await sync();
      failures.current = 0;
      return null;
    },
    refetchInterval: ({ state }) =>
      state.error ? Math.min(500 * 2 ** failures.current, LONGEST_BACKOFF_MS) : POLL_MS,
    retry: false,
    gcTime: 0,
    notifyOnChangeProps: [],
  });

  useEffect(() => {
    const syncNow = () => refetch({ cancelRefetch: false });
    let sendTimer;
    const clockTimer = setInterval(keepTime, 1000);
    const stops = [
      // On losing the connection too: the failed cycle is what shows the offline chip.
      onlineManager.subscribe(syncNow),
      store.subscribe((state, before) => {
        if (state.unsent.length <= before.unsent.length) return;
        clearTimeout(sendTimer);
        sendTimer = setTimeout(syncNow, SEND_DELAY_MS);
      }),
      remembered.subscribe(({ refused: [newest] }, before) => {
        if (newest && newest !== before.refused[0]) showToast({ message: describeRefusal(newest) });
      }),
    ];
    return () => {
      clearTimeout(sendTimer);
      clearInterval(clockTimer);
      stops.forEach((stop) => stop());
    };
  }, [store, remembered, keepTime, refetch]);
}
