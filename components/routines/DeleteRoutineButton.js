import { useTranslation } from "react-i18next";

import { DeleteButton } from "../editor";

export function DeleteRoutineButton({ routine, onDelete }) {
  const { t } = useTranslation("routines");
  return (
    <DeleteButton
      label={t("deletion.label")}
      title={t("deletion.title", { title: routine.title })}
      message={t("deletion.message")}
      onDelete={onDelete}
    />
  );
}
