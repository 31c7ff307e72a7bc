import { useTranslation } from "react-i18next";

import { useFamilyState } from "../../context/FamilyContext";
import { useRemembered } from "../useRemembered";

/** How many changes only this device has. */
export function useUnsentCount() {
  return useFamilyState((state) => state.unsent.length);
}

export function useSyncStatus() {
  const { t } = useTranslation("settings");
  const isOffline = useFamilyState((state) => state.isOffline);
  const count = useUnsentCount();
  const [refused, setRefused] = useRemembered("refused");
  const online = count > 0 ? "sending" : "synced";
  const standing = isOffline ? "offline" : online;

  return {
    standing,
    unsentCount: count,
    summary: count > 0 ? t("sync.waiting", { count }) : t(`sync.${standing}.title`),
    refused,
    clearRefused: () => setRefused([]),
  };
}
