import { useTranslation } from "react-i18next";

import { RefusedChanges, SettingsPage, SyncSummary } from "../../../components/settings";
import { useSyncStatus } from "../../../hooks/settings/useSyncStatus";

export default function SyncScreen() {
  const { t } = useTranslation("settings");
  const { standing, unsentCount, refused, clearRefused } = useSyncStatus();
  return (
    <SettingsPage title={t("sync.title")}>
      <SyncSummary standing={standing} unsentCount={unsentCount} />
      {refused.length > 0 && <RefusedChanges refused={refused} onClear={clearRefused} />}
    </SettingsPage>
  );
}
