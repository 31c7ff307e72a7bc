import { useTranslation } from "react-i18next";

import { sizes } from "../../design";
import { weekdaysFrom } from "../../domain/days";
import { DAY_SETS, daySetOf } from "../../domain/routines";
import { useFamily } from "../../hooks/useRecords";
import { formatWeekday } from "../../utils/format";
import { toggled } from "../../utils/toggled";
import { FieldFrame } from "../fields";
import { Chip, Column, Grid, Segments } from "../ui";

export function DaysField({ value, onChange, label, error }) {
  const { t } = useTranslation("routines");
  const { weekStartsOn } = useFamily();
  return (
    <Column gap="sm">
      <FieldFrame label={label} error={error}>
        <Grid minWidth={sizes.target} maxColumns={7} gap="xs" role="group" aria-label={label}>
          {weekdaysFrom(weekStartsOn).map((day) => (
            <Chip
              key={day}
              round
              label={formatWeekday(day, "short")}
              aria-label={formatWeekday(day)}
              selected={value.includes(day)}
              onPress={() => onChange(toggled(value, day).sort())}
            />
          ))}
        </Grid>
      </FieldFrame>
      <Segments
        label={t("editor.daySets")}
        options={Object.keys(DAY_SETS).map((name) => ({
          value: name,
          label: t(`daySets.${name}`),
        }))}
        value={daySetOf(value)}
        onChange={(name) => onChange(DAY_SETS[name])}
      />
    </Column>
  );
}
