import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { formatDay } from "../../utils/format";
import { Blank, Words } from "../ui";
import { DaySheet } from "./DaySheet";
import { FeedList } from "./FeedList";
import { HistoryDay } from "./HistoryDay";
import { HistoryFinder } from "./HistoryFinder";
import { LockedNotice } from "./LockedNotice";

export function HistoryFeed({ feed, search }) {
  const { view } = feed;
  const listRef = useRef(null);
  const [openDay, setOpenDay] = useState(null);

  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [view.childId, search.filter, search.month]);

  return (
    <>
      <FeedList
        feed={feed}
        listRef={listRef}
        lead={<HistoryFinder view={view} search={search} />}
        ending={<Ending feed={feed} filter={search.filter} />}
        renderDay={(entry) => <HistoryDay entry={entry} today={view.today} onOpen={setOpenDay} />}
      />
      {openDay && <DaySheet view={view} date={openDay} onChange={setOpenDay} />}
    </>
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
