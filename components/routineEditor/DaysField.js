import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes, space } from "../../design";
import { weekdaysFrom } from "../../domain/days";
import { DAY_SETS, daySetOf } from "../../domain/routines";
import { useLayout } from "../../hooks/useLayout";
import { useFamily } from "../../hooks/useRecords";
import { formatWeekday } from "../../utils/format";
import { toggled } from "../../utils/toggled";
import { FieldFrame } from "../fields";
import { Chip, Column, Grid, Row, Segments } from "../ui";

export function DaysField({ value, onChange, label, error }) {
  const { t } = useTranslation("routines");
  const { weekStartsOn } = useFamily();
  return (
    <Column gap="sm">
      <FieldFrame label={label} error={error}>
        <Week role="group" aria-label={label}>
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
        </Week>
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

// Where seven targets do not fit across, four and three look better than six and one.
function Week(props) {
  const { width, isWide, isLargeText } = useLayout();
  const fitsAcross = !isLargeText && width - 2 * space.lg >= 7 * sizes.target;
  return fitsAcross ? (
    <Row wrap gap="none" justify="space-between" style={styles.week} {...props} />
  ) : (
    <Grid minWidth={space.huge} maxColumns={isWide ? 7 : 4} gap="xs" {...props} />
  );
}

const styles = StyleSheet.create({ week: { maxWidth: 7 * (sizes.target + space.md) } });
