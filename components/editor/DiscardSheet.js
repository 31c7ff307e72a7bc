import { useTranslation } from "react-i18next";

import { ConfirmSheet } from "../ui";

export function DiscardSheet({ exit }) {
  const { t } = useTranslation("shell");
  return (
    <ConfirmSheet
      danger
      visible={exit.isAsking}
      title={t("discard.title")}
      message={t("discard.message")}
      confirmLabel={t("discard.confirm")}
      cancelLabel={t("discard.cancel")}
      onConfirm={exit.discard}
      onClose={exit.stay}
    />
  );
}
