import { useMutation } from "@tanstack/react-query";
import RefreshCw from "lucide-react-native/icons/refresh-cw";
import { useTranslation } from "react-i18next";

import { useOpenFamily } from "../../context/FamilyContext";
import { useMoments } from "../../hooks/useMoments";
import { useRemembered } from "../../hooks/useRemembered";
import { showToast } from "../../services/toast";
import { formatNumber } from "../../utils/format";
import { Blank, Button, Card, ListGroup, ListRow } from "../ui";

const POSES = { synced: "cheering", sending: "carrying", offline: "sleeping" };

export function SyncSummary({ standing, unsentCount }) {
  const { t } = useTranslation("settings", { keyPrefix: "sync" });
  const { moment } = useMoments();
  const [lastSyncedAt] = useRemembered("lastSyncedAt");
  const syncing = useMutation({
    mutationFn: useOpenFamily().sync,
    onSuccess: () => showToast({ message: t("done") }),
    onError: () => showToast({ message: t("stillOffline") }),
  });

  return (
    <Card gap="xs">
      <Blank
        compact
        pose={POSES[standing]}
        title={t(`${standing}.title`)}
        message={t(`${standing}.message`)}
      />
      <ListGroup bare>
        <ListRow
          title={t("last")}
          value={lastSyncedAt ? moment(lastSyncedAt, { inSentence: false }) : t("notYet")}
        />
        <ListRow title={t("unsent")} value={unsentCount ? formatNumber(unsentCount) : t("none")} />
      </ListGroup>
      <Button
        variant="soft"
        icon={RefreshCw}
        label={t("now")}
        busy={syncing.isPending}
        onPress={() => syncing.mutate()}
      />
    </Card>
  );
}
