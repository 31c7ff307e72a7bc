import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { useChild } from "../../hooks/useChild";
import { Avatar, CoinPill, Page, Touchable } from "../ui";

export function ChildPage({ title, onBack, footer, scroll, children }) {
  const { t } = useTranslation("child");
  const child = useChild();
  const avatar = (
    <Touchable label={t("switch", { name: child.name })} onPress={() => router.dismissTo("/who")}>
      <Avatar child={child} size={56} />
    </Touchable>
  );
  return (
    <Page
      wide
      inTabs={!onBack}
      {...{ title, onBack, footer, scroll }}
      leading={avatar}
      actions={<CoinPill size="large" amount={child.coinBalance} />}
    >
      {children}
    </Page>
  );
}
