import { router } from "expo-router";
import AtSign from "lucide-react-native/icons/at-sign";
import LogOut from "lucide-react-native/icons/log-out";
import ShieldCheck from "lucide-react-native/icons/shield-check";
import UserX from "lucide-react-native/icons/user-x";
import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useOpenFamily } from "../../context/FamilyContext";
import { Column, ListGroup, ListRow, SectionHeading } from "../ui";
import { LeaveForGoodSheet, SignOutSheet } from "./LeavingSheets";
import { PasswordSheet } from "./PasswordSheet";

export function AccountSettings() {
  const { t } = useTranslation("account");
  const { email } = useOpenFamily().user;
  const [sheet, setSheet] = useState(null);
  const close = () => setSheet(null);

  return (
    <Column gap="sm">
      <SectionHeading title={t("settings:account")} />
      <ListGroup>
        {/* Apple may give no address, and a password is no use without one. */}
        {email ? (
          <ListRow
            icon={AtSign}
            title={t("password")}
            subtitle={t("signedInAs", { email })}
            onPress={() => setSheet("password")}
          />
        ) : null}
        <ListRow
          icon={ShieldCheck}
          title={t("privacy.title")}
          onPress={() => router.push("/privacy")}
        />
        <ListRow icon={LogOut} title={t("signOut")} onPress={() => setSheet("signOut")} />
        <ListRow
          danger
          icon={UserX}
          title={t("deletion.link")}
          onPress={() => setSheet("delete")}
        />
      </ListGroup>
      {sheet === "password" && <PasswordSheet onClose={close} />}
      {sheet === "signOut" && <SignOutSheet onClose={close} />}
      {sheet === "delete" && <LeaveForGoodSheet onClose={close} />}
    </Column>
  );
}
