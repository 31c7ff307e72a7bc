import CalendarDays from "lucide-react-native/icons/calendar-days";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { radius, space } from "../../design";
import { Button, Card, Column, RoundButton, Row, SectionHeading, Segments, Sheet } from "../ui";
import { useHasAside } from "./FeedList";
import { MonthPicker } from "./MonthPicker";

export function HistoryFinder({ view, search: { filters, filter, setFilter, month, setMonth } }) {
  const { t } = useTranslation("stats");
  const hasAside = useHasAside();
  const [isPicking, setIsPicking] = useState(false);
  const options = filters.map((value) => ({ value, label: t(`history.filter.${value}`) }));

  function pick(next) {
    setMonth(next);
    setIsPicking(false);
  }
  const months = <MonthPicker view={view} value={month} onPick={pick} />;

  return (
    <Column style={styles.finder}>
      <Row gap="sm">
        <Segments
          label={t("history.show")}
          options={options}
          value={filter}
          onChange={setFilter}
          style={styles.filters}
        />
        {!hasAside && (
          <RoundButton
            icon={CalendarDays}
            tone="neutral"
            label={t("history.goTo")}
            onPress={() => setIsPicking(true)}
            style={styles.square}
          />
        )}
      </Row>
      {hasAside && (
        <Card>
          <SectionHeading title={t("history.goTo")} />
          {months}
        </Card>
      )}
      {month && !hasAside && (
        <Button variant="soft" label={t("history.backToToday")} onPress={() => pick(null)} />
      )}
      <Sheet visible={isPicking} title={t("history.goTo")} onClose={() => setIsPicking(false)}>
        {months}
      </Sheet>
    </Column>
  );
}

const styles = StyleSheet.create({
  finder: { marginBottom: space.md },
  filters: { flex: 1 },
  square: { borderRadius: radius.md },
});
