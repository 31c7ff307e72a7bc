import CircleAlert from "lucide-react-native/icons/circle-alert";
import CloudDownload from "lucide-react-native/icons/cloud-download";
import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { usePhotoStatus } from "../../hooks/puzzles/usePhotos";
import { useSyncPhotosNow } from "../../hooks/puzzles/usePhotoSync";
import { describeError } from "../../utils/describeError";
import { formatPercent } from "../../utils/format";
import { Banner, Column, Meter, Words } from "../ui";

/** Shows nothing once a puzzle's photo is both here and on the server. */
export function PhotoStatus({ puzzle, style }) {
  const { t } = useTranslation("puzzles");
  const { state, progress = 0, error } = usePhotoStatus(puzzle);
  const retry = { label: t("retry"), onPress: useSyncPhotosNow() };
  const trouble = { tone: "danger", icon: CircleAlert, style };

  switch (state) {
    case "unknown":
    case "sent":
      return null;
    case "waiting":
    case "sending":
      return (
        <Column gap="xs" style={style}>
          <Meter label={t("photo.upload")} value={progress} />
          <Words variant="note" tone="muted">
            {t("photo.sending", { percent: formatPercent(progress) })}
          </Words>
        </Column>
      );
    case "failed":
      return <Banner {...trouble} message={t("photo.failed")} action={retry} />;
    case "refused":
      return <Banner {...trouble} message={t("photo.refused", { reason: describeError(error) })} />;
    default:
      return (
        <Banner
          tone="neutral"
          icon={state === "offline" ? CloudOff : CloudDownload}
          message={t(`photo.${state}`)}
          style={style}
        />
      );
  }
}
