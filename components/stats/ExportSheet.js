import FileBraces from "lucide-react-native/icons/file-braces";
import FileSpreadsheet from "lucide-react-native/icons/file-spreadsheet";
import { useTranslation } from "react-i18next";

import { useExport } from "../../hooks/stats/useExport";
import { Banner, ListGroup, ListRow, Sheet, Words } from "../ui";

const ICONS = { csv: FileSpreadsheet, json: FileBraces };

export function ExportSheet({ onClose }) {
  const { t } = useTranslation("stats");
  const { mutate, variables, isPending, isError } = useExport(onClose);
  return (
    <Sheet title={t("export.title")} onClose={onClose}>
      <Words tone="muted">{t("export.message")}</Words>
      {isError && <Banner tone="danger" message={t("export.failed")} />}
      <ListGroup>
        {Object.entries(ICONS).map(([format, icon]) => (
          <ListRow
            key={format}
            icon={icon}
            title={t(`export.${format}.title`)}
            subtitle={t(
              isPending && variables === format ? "export.working" : `export.${format}.hint`,
            )}
            disabled={isPending}
            onPress={() => mutate(format)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}
