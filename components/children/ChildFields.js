import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { ChildTheme } from "../../context/ThemeContext";
import { LIMITS } from "../../domain/limits";
import { ColorField, EmojiField, Field, TextField } from "../fields";
import { Column, Row } from "../ui";

export function ChildFields({ control, onSubmit }) {
  const { t } = useTranslation("today");
  const color = useWatch({ control, name: "color" });
  return (
    <Column gap="lg">
      <Row justify="center">
        <ChildTheme color={color}>
          <Field
            control={control}
            name="avatar"
            as={EmojiField}
            label={t("childEditor.avatar")}
            hideLabel
            round
            size={104}
            tone="soft"
            firstGroup="avatars"
          />
        </ChildTheme>
      </Row>
      <Field
        control={control}
        name="name"
        as={TextField}
        label={t("childEditor.name")}
        placeholder={t("childEditor.nameHint")}
        limit={LIMITS.childName}
        autoCapitalize="words"
        autoComplete="off"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={onSubmit}
      />
      <Field control={control} name="color" as={ColorField} label={t("childEditor.color")} />
    </Column>
  );
}
