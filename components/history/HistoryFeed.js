import { useCallback, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatDay } from "../../utils/format";
import { DateField } from "../fields";
import { Blank, Row, Segments, Words } from "../ui";
import { DaySheet } from "./DaySheet";
import { FeedList } from "./FeedList";
import { HistoryDay } from "./HistoryDay";
import { LockedNotice } from "./LockedNotice";

export function HistoryFeed({ feed, search }) {
  const { view } = feed;
  const [openDay, setOpenDay] = useState(null);
  const renderItem = useCallback(
    ({ item }) => <HistoryDay entry={item} today={view.today} onOpen={setOpenDay} />,
    [view.today],
  );

  return (
    <>
      <FeedList
        key={view.childId}
        feed={feed}
        header={<Search view={view} {...search} />}
        ending={<Ending feed={feed} filter={search.filter} />}
        renderItem={renderItem}
      />
      {openDay && <DaySheet view={view} date={openDay} onChange={setOpenDay} />}
    </>
  );
}

function Search({ view, filters, filter, setFilter, until, setUntil }) {
  const { t } = useTranslation("stats");
  const { fontScale } = useLayout();
  const options = filters.map((value) => ({ value, label: t(`history.filter.${value}`) }));
  return (
    <Row wrap gap="sm" style={styles.search}>
      <Segments
        label={t("history.show")}
        options={options}
        value={filter}
        onChange={setFilter}
        style={styles.stretch}
      />
      <Row wrap gap="sm" style={styles.stretch}>
        <Words variant="label" tone="muted" aria-hidden>
          {t("history.goTo")}
        </Words>
        <DateField
          hideLabel
          clearable
          label={t("history.goTo")}
          min={view.firstDay}
          max={view.today}
          value={until}
          onChange={setUntil}
          style={[styles.stretch, { flexBasis: 180 * fontScale }]}
        />
      </Row>
    </Row>
  );
}

function Ending({ feed: { view, entries }, filter }) {
  const { t } = useTranslation("stats");
  if (view.hasLockedDays) return <LockedNotice view={view} />;
  if (entries.length === 0) {
    return (
      <Blank
        pose="thinking"
        title={t(`history.empty.${filter}`)}
        message={t("history.emptyMessage")}
      />
    );
  }
  return (
    <Words tone="muted" center>
      {t("history.began", { day: formatDay(view.firstDay, "dated") })}
    </Words>
  );
}

const styles = StyleSheet.create({
  search: { marginBottom: space.md },
  stretch: { flexGrow: 1, flexShrink: 1 },
});
