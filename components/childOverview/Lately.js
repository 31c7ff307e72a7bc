import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useFeed } from "../../hooks/stats/useFeed";
import { DaySheet, HistoryDay } from "../history";
import { openHistory } from "../stats";
import { Button, Column, Grid, SectionHeading } from "../ui";

const DAYS = 2;

/** The top of a child's history, where there is room for it under their balance. */
export function Lately({ childId }) {
  const { t } = useTranslation("today");
  const { entries, view } = useFeed(childId, { filter: "everything" });
  const [openDay, setOpenDay] = useState(null);
  if (entries.length === 0) return null;

  return (
    <Column gap="sm">
      <SectionHeading
        title={t("childOverview.lately")}
        action={
          <Button
            variant="text"
            label={t("childOverview.history")}
            onPress={() => openHistory(childId)}
          />
        }
      />
      <Grid minWidth={340} maxColumns={DAYS} gap="xl">
        {entries.slice(0, DAYS).map((entry) => (
          <HistoryDay key={entry.day.date} entry={entry} today={view.today} onOpen={setOpenDay} />
        ))}
      </Grid>
      {openDay && <DaySheet view={view} date={openDay} onChange={setOpenDay} />}
    </Column>
  );
}
