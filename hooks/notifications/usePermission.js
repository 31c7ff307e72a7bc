import { skipToken, useMutation, useQuery, useQueryClient } from "@tanstack/react-query";
import { useEffect } from "react";

import { usePreference } from "../../context/DeviceContext";
import { useFamilyState } from "../../context/FamilyContext";
import { useServices } from "../../context/ServicesContext";
import { useRemembered } from "../useRemembered";

const KEY = ["notificationPermission"];

/** `status` is the notifier's, and undefined until it is known or where there is no notifier. */
export function usePermission() {
  const { notifier } = useServices();
  const queryClient = useQueryClient();
  const { data: status } = useQuery({
    queryKey: KEY,
    queryFn: notifier?.permission ?? skipToken,
    // It can be changed in the system's settings while the app is away.
    refetchOnWindowFocus: "always",
  });
  const { mutate: ask } = useMutation({
    mutationFn: () => notifier.askPermission(),
    onSuccess: (answer) => queryClient.setQueryData(KEY, answer),
  });
  return { status, ask, openSettings: notifier?.openSettings };
}

/** Asks once, as a reminder is saved on this device, when the reason for asking is plain. */
export function useAskAtFirstReminder() {
  const { status, ask } = usePermission();
  const [wantsReminders] = usePreference("reminders");
  const [hasAsked, setHasAsked] = useRemembered("hasAskedToNotify", false);
  const isSettingOne = useFamilyState(({ unsent }) => unsent.some(setsReminder));
  const shouldAsk = isSettingOne && wantsReminders && status === "undetermined" && !hasAsked;

  useEffect(() => {
    if (!shouldAsk) return;
    setHasAsked(true);
    ask();
  }, [shouldAsk, setHasAsked, ask]);
}

function setsReminder({ type, input }) {
  return type === "routine.save" && Boolean(input.reminderTime);
}
