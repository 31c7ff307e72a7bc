import Constants from "expo-constants";
import { useTranslation } from "react-i18next";

import { Wren } from "../art";
import { Column, Words } from "../ui";

export function Colophon() {
  const { t } = useTranslation("settings");
  return (
    <Column gap="xs" align="center">
      <Wren pose="sleeping" size={48} />
      <Words variant="note" tone="muted">
        {t("version", { version: Constants.expoConfig.version })}
      </Words>
    </Column>
  );
}
