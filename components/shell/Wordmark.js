import { useTranslation } from "react-i18next";

import { Logo } from "../art";
import { Row, Words } from "../ui";

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row gap="sm" justify="center">
      <Logo size={36} />
      <Words variant="step">{t("appName")}</Words>
    </Row>
  );
}
