import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { Trouble } from "../ui";

export function CrashScreen({ error, retry }) {
  const { t } = useTranslation("shell");
  const { crashReports } = useServices();

  useEffect(() => {
    crashReports?.report(error);
  }, [crashReports, error]);

  return (
    <Trouble level={1} title={t("crash.title")} message={t("crash.message")} onRetry={retry} />
  );
}
