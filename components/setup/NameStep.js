import { router } from "expo-router";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { EndedNotice } from "../account";
import { Field, TextField } from "../fields";
import { Button, ListGroup, ListRow } from "../ui";
import { SetupPage } from "./SetupPage";
import { SignedInAs } from "./SignedInAs";

export function NameStep({ control, submit }) {
  const { t } = useTranslation("account");
  return (
    <SetupPage step="name" title={t("setup.name.title")} message={t("setup.name.message")}>
      <EndedNotice />
      <Field
        as={TextField}
        control={control}
        name="name"
        label={t("familyName")}
        placeholder={t("setup.name.example")}
        limit={LIMITS.title}
        autoFocus
        autoCapitalize="words"
        autoComplete="off"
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
