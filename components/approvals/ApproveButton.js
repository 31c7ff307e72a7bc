import { useTranslation } from "react-i18next";

import { Button } from "../ui";

export function ApproveButton({ title, name, ...button }) {
  const { t } = useTranslation("approvals");
  return <Button label={t("approve")} aria-label={t("approveFor", { title, name })} {...button} />;
}
