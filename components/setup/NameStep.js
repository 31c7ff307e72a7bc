import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { EndedNotice, FamilyNameField } from "../account";
import { Button, ListGroup, ListRow } from "../ui";
import { SetupPage } from "./SetupPage";
import { SignedInAs } from "./SignedInAs";

export function NameStep({ control, submit }) {
  const { t } = useTranslation("account");
  return (
    <SetupPage step="name" title={t("setup.name.title")} message={t("setup.name.message")}>
      <EndedNotice />
      <FamilyNameField
        control={control}
        placeholder={t("setup.name.example")}
        enterKeyHint="next"
        onSubmitEditing={submit}
      />
      <Button large label={t("next")} onPress={submit} />
      <ListGroup>
        <ListRow
          emoji="💌"
          title={t("join.link")}
          subtitle={t("setup.name.invited")}
          onPress={() => router.push("/join")}
        />
      </ListGroup>
      <SignedInAs />
    </SetupPage>
  );
}
