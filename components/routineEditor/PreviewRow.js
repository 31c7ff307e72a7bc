import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useListed } from "../../hooks/useRecords";
import { ChecklistPreview } from "../checklist";
import { Blank, ListRow, Sheet } from "../ui";

export function PreviewRow({ form }) {
  const { t } = useTranslation("routines");
  const children = useListed("children");
  const [routine, setRoutine] = useState(null);
  const child = children.find(({ id }) => routine?.childIds.includes(id));

  function open() {
    const values = form.getValues();
    setRoutine({
      ...values,
      title: values.title.trim() || t("editor.new"),
      coinValue: values.coinValue || 0,
    });
  }

  return (
    <>
      <ListRow title={t("preview.title")} subtitle={t("preview.hint")} onPress={open} />
      {routine && (
        <Sheet
          title={child ? t("preview.seenBy", { name: child.name }) : t("preview.title")}
          onClose={() => setRoutine(null)}
        >
          {routine.steps.length > 0 ? (
            <ChecklistPreview routine={routine} color={child?.color} />
          ) : (
            <Blank
              compact
              pose="thinking"
              level={3}
              title={t("preview.empty")}
              message={t("field.noSteps")}
            />
          )}
        </Sheet>
      )}
    </>
  );
}
