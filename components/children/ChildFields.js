import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { ColorField, EmojiField, Field, TextField } from "../fields";
import { Column, Row } from "../ui";

export function ChildFields({ control, onSubmit }) {
  const { t } = useTranslation("today");
  const color = useWatch({ control, name: "color" });
  return (
    <Column gap="lg">
      <Row justify="center">
        <Field
          control={control}
          name="avatar"
          as={EmojiField}
          label={t("childEditor.avatar")}
          hideLabel
          size={104}
          avatarColor={color}
          firstGroup="avatars"
        />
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
