import { router } from "expo-router";
import { useEffect } from "react";

import { arrangeDay, comingNext, moodOf } from "../../domain/childDay";
import { useChild } from "../useChild";
import { useMinute } from "../useClock";
import { useCommand } from "../useCommand";
import { useFamily } from "../useRecords";
import { useAgenda, useStreak, useTimeline } from "../useTimeline";

export function useChildDay() {
  const child = useChild();
  const { timeZone } = useFamily();
  const now = useMinute();
  const timeline = useTimeline(child.id);
  const agenda = useAgenda(timeline);
  const streak = useStreak(timeline);
  const { today } = timeline;
  const mood = moodOf(agenda, timeline.dayAt(today));

  // A day can turn complete at midnight, with no command to award its trophy.
  const send = useCommand();
  const isAheadOfCount = streak.best > child.bestStreak;
  useEffect(() => {
    if (isAheadOfCount) send("child.recount", { id: child.id });
  }, [isAheadOfCount, child.id, send]);

  return {
    ...arrangeDay(agenda, { today, now, timeZone }),
    name: child.name,
    today,
    mood,
    streak: streak.current,
    next: mood === "busy" ? null : comingNext(timeline),
    open: ({ key }) =>
      router.navigate(`/child/${key.childId}/routine/${key.routineId}?date=${key.date}`),
  };
}
