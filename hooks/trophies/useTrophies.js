import { addDays } from "../../domain/days";
import { trophyShelf } from "../../domain/trophyShelf";
import { useChild } from "../useChild";
import { useFamily, useRecordsWhere } from "../useRecords";
import { useStreak, useTimeline } from "../useTimeline";

export function useTrophies() {
  const child = useChild();
  const { timeZone } = useFamily();
  const timeline = useTimeline(child.id);
  const { current, best } = useStreak(timeline);
  const trophies = useRecordsWhere("trophies", (trophy) => trophy.childId === child.id);
  const shelf = trophyShelf(trophies, { current, today: timeline.today, timeZone });
  return {
    shelf,
    streak: { current, best, toGo: shelf.find((trophy) => trophy.isNext)?.toGo },
    week: timeline.daysIn(addDays(timeline.today, -6), timeline.today),
  };
}
