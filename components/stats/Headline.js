import { useState } from "react";

import { DaySheet, LockedNotice } from "../history";
import { CalendarPanel } from "./CalendarPanel";
import { Figures } from "./Figures";
import { LockedPanel } from "./LockedPanel";
import { Pair } from "./Pair";
import { RatePanel } from "./RatePanel";

/** The first screenful of a report: its rate, a few `figures`, and a calendar whose days open from `dayView`. */
export function Headline({ stats, figures, dayView = stats.view }) {
  const [openDay, setOpenDay] = useState(null);
  const { isLocked, isCutShort } = stats.overview.total;
  return (
    <>
      <Pair>
        {isLocked ? (
          <LockedPanel stats={stats} />
        ) : (
          <>
            <RatePanel stats={stats} />
            <Figures figures={figures} />
          </>
        )}
        <CalendarPanel stats={stats} onOpenDay={setOpenDay} />
      </Pair>
      {isCutShort && <LockedNotice view={stats.view} />}
      {openDay && <DaySheet view={dayView} date={openDay} onChange={setOpenDay} />}
    </>
  );
}
