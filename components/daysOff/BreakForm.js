import TreePalm from "lucide-react-native/icons/tree-palm";
import { useTranslation } from "react-i18next";

import { ChildrenField } from "../children";
import { DateField, Field, FieldFrame } from "../fields";
import { Button, Card, Chip, Grid, Row, Segments, Words } from "../ui";

export function BreakForm({ form }) {
  const { t } = useTranslation("today");
  const { control, ranges, routines } = form;
  const named = (name) => ({ control, name, label: t(`daysOff.${name}`) });

  return (
    <Card gap="lg">
      <Words tone="muted">{t("daysOff.message")}</Words>
      <Field {...named("childIds")} as={ChildrenField} onChange={form.coverAllRoutines} />
      <FieldFrame label={t("daysOff.when")}>
        <Grid
          minWidth={120}
          maxColumns={2}
          gap="sm"
          role="radiogroup"
          aria-label={t("daysOff.when")}
        >
          {ranges.map(({ name, isChosen, choose }) => (
            <Chip
              key={name}
              role="radio"
              label={t(`daysOff.ranges.${name}`)}
              selected={isChosen}
              onPress={choose}
            />
          ))}
        </Grid>
      </FieldFrame>
      <Grid minWidth={150} maxColumns={2} gap="sm">
        <Field {...named("from")} as={DateField} onChange={form.keepEndAfter} />
        <Field {...named("to")} as={DateField} onChange={form.checkEnd} />
      </Grid>
      {routines.length > 1 && (
        <Field {...named("routineId")} as={RoutineChoice} routines={routines} />
      )}
      <Button
        large
        icon={TreePalm}
        label={t("daysOff.add", { count: form.dayCount })}
        onPress={() => form.save()}
      />
    </Card>
  );
}

function RoutineChoice({ routines, label, value, onChange }) {
  const { t } = useTranslation("today");
  return (
    <>
      <FieldFrame label={label}>
        <Segments
          label={label}
          options={["all", "one"].map((scope) => ({
            value: scope,
            label: t(`daysOff.scope.${scope}`),
          }))}
          value={value ? "one" : "all"}
          onChange={(scope) => onChange(scope === "one" ? (value ?? routines[0].id) : null)}
        />
      </FieldFrame>
      {value && (
        <Row wrap gap="sm" role="radiogroup" aria-label={t("daysOff.scope.one")}>
          {routines.map(({ id, icon, title }) => (
            <Chip
              key={id}
              role="radio"
              emoji={icon}
              label={title}
              selected={id === value}
              onPress={() => onChange(id)}
            />
          ))}
        </Row>
      )}
    </>
  );
}
