import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { Blank, Page } from "../ui";

export function NotFound() {
  const { t } = useTranslation("shell");
  return (
    <Page>
      <Blank
        pose="thinking"
        level={1}
        title={t("notFound.title")}
        message={t("notFound.message")}
        action={{ label: t("notFound.action"), onPress: () => router.replace("/") }}
      />
    </Page>
  );
}
