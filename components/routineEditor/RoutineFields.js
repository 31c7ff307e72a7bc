import Bell from "lucide-react-native/icons/bell";
import { useState } from "react";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, space } from "../../design";
import { LIMITS } from "../../domain/limits";
import { useLayout } from "../../hooks/useLayout";
import { ChildrenField } from "../children";
import { EmojiField, Field, FieldFrame, Stepper, TextField, TimeField } from "../fields";
import { Button, Column, Grid, Row, Words } from "../ui";
import { DaysField } from "./DaysField";

export function RoutineFields({ control, onTitleTyped }) {
  const { t } = useTranslation("routines");
  const { isRoomy } = useLayout();
  const [startTime, days, coinValue] = useWatch({
    control,
    name: ["startTime", "days", "coinValue"],
  });
  const named = (name) => ({ control, name, label: t(`editor.${name}`) });

  return (
    <Column gap={isRoomy ? "xl" : "md"}>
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
      <Grid minWidth={160} maxColumns={2} gap="sm">
        <Field {...named("startTime")} as={TimeField} />
        <Field {...named("reminderTime")} as={ReminderField} suggested={startTime} />
        <Field {...named("coinValue")} as={Stepper} min={1} max={LIMITS.coinValue} />
        {coinValue > 0 && (
          <Column justify="flex-end" style={styles.besideField}>
            <Words variant="note" tone="muted">
              {t("editor.weekly", { count: coinValue * days.length })}
            </Words>
          </Column>
        )}
      </Grid>
    </Column>
  );
}

// Once shown, the field stays: a time is also null while it is half typed.
function ReminderField(field) {
  const { t } = useTranslation("routines");
  const [isShown, setShown] = useState(field.value !== null);
  if (isShown) return <TimeField clearable {...field} />;

  function add() {
    setShown(true);
    field.onChange(field.suggested);
  }

  return (
    <FieldFrame label={field.label}>
      <Button
        variant="quiet"
        icon={Bell}
        label={t("editor.addReminder")}
        onPress={add}
        style={styles.asField}
      />
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  asField: { minHeight: sizes.field },
  besideField: { flexGrow: 1, padding: space.xs },
});
