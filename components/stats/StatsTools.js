import Download from "lucide-react-native/icons/download";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { Button, Row } from "../ui";
import { openHistory } from "./links";

export const StatsTools = memo(function StatsTools({ childId, setExporting }) {
  const { t } = useTranslation("stats");
  return (
    <Row wrap gap="sm">
      <Button
        grow
        variant="quiet"
        icon={ScrollText}
        label={t("history.title")}
        onPress={() => openHistory(childId)}
      />
      <Button
        grow
        variant="quiet"
        icon={Download}
        label={t("export.title")}
        onPress={() => setExporting(true)}
      />
    </Row>
  );
});
