import { useTranslation } from "react-i18next";

import { InviteCard, ParentList, SettingsPage } from "../../../components/settings";
import { useParents } from "../../../hooks/settings/useParents";

export default function ParentsScreen() {
  const { t } = useTranslation("settings");
  const parents = useParents();
  return (
    <SettingsPage title={t("parents.title")}>
      <ParentList parents={parents} />
      {/* Someone joining uses the code up, and a removal cancels it. */}
      <InviteCard key={parents.length} />
    </SettingsPage>
  );
}
