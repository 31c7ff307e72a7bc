import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { eachMonth, lastDayOf, monthOf } from "../../domain/days";
import { partsOf, yearOf } from "../../domain/stats/spans";
import { formatMonth } from "../../utils/format";
import { Chip, Column, Grid, Icon, Words } from "../ui";
import { unlockHistory } from "./LockedNotice";

/** Every month of a child's history, the latest year first. This month's value is null. */
export function MonthPicker({ view, value, onPick }) {
  const { t } = useTranslation("stats");
  const years = partsOf(view, { from: view.firstDay, to: view.today }, "year").reverse();

  function renderMonth(month) {
    const isLocked = view.isLocked(lastDayOf(month));
    const own = month === monthOf(view.today) ? null : month;
    const name = formatMonth(month, "dated");
    return (
      <Chip
        key={month}
        round
        role="radio"
        label={formatMonth(month, "short")}
        aria-label={isLocked ? t("reading", { name, value: t("locked.short") }) : name}
        leading={isLocked && <Icon icon={Lock} size={13} tone="muted" />}
        selected={own === value}
        onPress={isLocked ? unlockHistory : () => onPick(own)}
      />
    );
  }

  return (
    <Column role="radiogroup" aria-label={t("history.goTo")}>
      {years.map(({ from, to }) => (
        <Column key={from} gap="xs">
          <Words variant="label" tone="muted">
            {yearOf(from)}
          </Words>
          <Grid minWidth={62} maxColumns={6} gap="sm">
            {eachMonth(from, to).map(renderMonth)}
          </Grid>
        </Column>
      ))}
    </Column>
  );
}
