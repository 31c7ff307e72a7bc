import Download from "lucide-react-native/icons/download";
import ScrollText from "lucide-react-native/icons/scroll-text";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { Button, Row } from "../ui";
import { ExportSheet } from "./ExportSheet";
import { openHistory } from "./links";

export const StatsTools = memo(function StatsTools({ childId }) {
  const { t } = useTranslation("stats");
  const [isExporting, setIsExporting] = useState(false);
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
        onPress={() => setIsExporting(true)}
      />
      {isExporting && <ExportSheet onClose={() => setIsExporting(false)} />}
    </Row>
  );
});
