import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { fonts, sizes, typography } from "../../design";
import { LIMITS } from "../../domain/limits";
import { useLayout } from "../../hooks/useLayout";
import { Field, TextField } from "../fields";
import { Button } from "../ui";
import { RequestFailure } from "./RequestFailure";

export function EmailField(props) {
  const { t } = useTranslation("account");
  return (
    <Field
      as={TextField}
      label={t("email")}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}

export function PasswordField(props) {
  const { t } = useTranslation("account");
  return (
    <Field
      as={TextField}
      password
      label={t("password")}
      autoComplete="current-password"
      enterKeyHint="go"
      {...props}
    />
  );
}

export function NewPasswordField(props) {
  const { t } = useTranslation("account");
  return <PasswordField autoComplete="new-password" hint={t("passwordHint")} {...props} />;
}

export function FamilyNameField(props) {
  const { t } = useTranslation("account");
  return (
    <Field
      as={TextField}
      name="name"
      label={t("familyName")}
      limit={LIMITS.title}
      autoFocus
      autoCapitalize="words"
      autoComplete="off"
      {...props}
    />
  );
}

export function CodeField(props) {
  const { t } = useTranslation("account");
  const { isLargeText } = useLayout();
  return (
    <Field
      as={TextField}
      autoFocus
      placeholder={t("codeShape")}
      autoComplete="one-time-code"
      autoCapitalize="characters"
      autoCorrect={false}
      inputStyle={[isLargeText ? typography.section : typography.step, styles.code]}
      {...props}
    />
  );
}

/** A request form's main button, under whatever went wrong that is about no one field. */
export function FormSubmit({ form, label, wording }) {
  return (
    <>
      <RequestFailure error={form.error} wording={wording} />
      <Button large label={label} busy={form.isBusy} onPress={form.submit} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.bold,
    minHeight: sizes.childTarget,
    letterSpacing: 2,
    textAlign: "center",
  },
});
