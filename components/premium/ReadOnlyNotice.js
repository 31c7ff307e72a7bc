import { useTranslation } from "react-i18next";

import { FREE_LIMITS } from "../../domain/plan";
import { askForPremium } from "../../services/paywall";
import { Banner } from "../ui";

export function ReadOnlyNotice({ table }) {
  const { t } = useTranslation("premium");
  return (
    <Banner
      emoji="🔒"
      title={t("readOnly.title")}
      message={t(`readOnly.${table}`, { count: FREE_LIMITS[table] })}
      action={{ label: t("seePremium"), onPress: () => askForPremium(table) }}
    />
  );
}
