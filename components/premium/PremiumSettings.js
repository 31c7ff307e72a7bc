import CreditCard from "lucide-react-native/icons/credit-card";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import { useTranslation } from "react-i18next";

import { useServices } from "../../context/ServicesContext";
import { usePremiumStanding } from "../../hooks/premium/usePremiumStanding";
import { usePurchases } from "../../hooks/premium/usePurchases";
import { askForPremium } from "../../services/paywall";
import { formatDay } from "../../utils/format";
import { Button, Column, EmojiTile, ListGroup, ListRow, SectionHeading } from "../ui";
import { PurchaseNotice } from "./PurchaseNotice";

export function PremiumSettings() {
  const { t } = useTranslation("premium");
  const { billing } = useServices();
  const { standing, endsOn } = usePremiumStanding();
  const { obstacle, outcome, busyWith, canTry, restore } = usePurchases();
  const day = endsOn && formatDay(endsOn, "dated");
  const restoreNote = busyWith ? "restoring" : obstacle;

  return (
    <Column gap="sm">
      <SectionHeading title={t("plans.premium")} />
      <ListGroup>
        <ListRow
          leading={<EmojiTile emoji="👑" tone="coin" />}
          title={t(`standing.${standing}.title`, { day })}
          subtitle={t(`standing.${standing}.detail`, { day })}
          action={
            standing !== "premium" && (
              <Button label={t("seePremium")} onPress={() => askForPremium()} />
            )
          }
        />
        {standing !== "free" && billing?.manage && (
          <ListRow icon={CreditCard} title={t("manage")} onPress={billing.manage} />
        )}
        <ListRow
          icon={RotateCcw}
          title={t("restore")}
          subtitle={restoreNote && t(`notice.${restoreNote}`)}
          chevron={false}
          disabled={!canTry}
          onPress={restore}
        />
      </ListGroup>
      {outcome && <PurchaseNotice notice={outcome} />}
    </Column>
  );
}
