import { useTranslation } from "react-i18next";

import { PREMIUM_PERKS } from "../../constants/premiumPerks";
import { formatDay } from "../../utils/format";
import { Banner, Column, Words } from "../ui";

export function PaywallPitch({ reason, lapsedOn }) {
  const { t } = useTranslation("premium");
  const limitMet = PREMIUM_PERKS.find(({ name }) => name === reason);

  return (
    <>
      <Column gap="xs" align="center">
        <Words variant="title" heading center>
          {t("title")}
        </Words>
        <Words tone="muted" center>
          {limitMet ? t(`reason.${reason}`, { count: limitMet.freeLimit }) : t("reason.none")}
        </Words>
      </Column>
      {lapsedOn && (
        <Banner
          emoji="⏳"
          title={t("standing.lapsed.detail", { day: formatDay(lapsedOn, "dated") })}
          message={t("afterLapse")}
        />
      )}
    </>
  );
}
