import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { ChildrenField } from "../children";
import { EmojiField, Field, Stepper, TextField, TimeField } from "../fields";
import { Column, Grid, Row } from "../ui";
import { DaysField } from "./DaysField";

export function RoutineFields({ control, onTitleTyped }) {
  const { t } = useTranslation("routines");
  const startTime = useWatch({ control, name: "startTime" });
  const named = (name) => ({ control, name, label: t(`editor.${name}`) });

  return (
    <Column>
      <Row align="flex-start">
        <Field {...named("icon")} as={EmojiField} firstGroup="sky" />
        <Field
          {...named("title")}
          as={TextField}
          grow
          placeholder={t("editor.titleHint")}
          limit={LIMITS.title}
          onChange={onTitleTyped}
        />
      </Row>
      <Field {...named("childIds")} as={ChildrenField} />
      <Field {...named("days")} as={DaysField} />
      <Grid minWidth={160} maxColumns={3} gap="sm">
        <Field {...named("startTime")} as={TimeField} />
        <Field {...named("reminderTime")} as={TimeField} clearable suggested={startTime} />
        <Field {...named("coinValue")} as={Stepper} min={1} max={LIMITS.coinValue} />
      </Grid>
    </Column>
  );
}
