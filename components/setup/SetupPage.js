import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { SETUP_STEPS } from "../../hooks/account/useFamilySetup";
import { useSystemBack } from "../../hooks/account/useSystemBack";
import { AccountPage } from "../account";
import { Meter, Row, Words } from "../ui";

export function SetupPage({ step, ...page }) {
  const { t } = useTranslation("account");
  useSystemBack(page.onBack);
  const number = SETUP_STEPS.indexOf(step) + 1;
  const progress = (
    <Row gap="sm">
      <Words variant="label" tone="muted">
        {t("setup.progress", { number, total: SETUP_STEPS.length })}
      </Words>
      <Meter value={number} max={SETUP_STEPS.length} track="hairline" style={styles.meter} />
    </Row>
  );
  return <AccountPage actions={progress} {...page} />;
}

const styles = StyleSheet.create({ meter: { width: space.giant } });
