import { useTranslation } from "react-i18next";

import { DeleteButton } from "../editor";

export function DeleteEntry({ onDelete }) {
  const { t } = useTranslation("diary");
  return (
    <DeleteButton
      label={t("remove.label")}
      title={t("remove.title")}
      message={t("remove.message")}
      onDelete={onDelete}
    />
  );
}
