import { router } from "expo-router";

import { arrangeDay, comingNext, moodOf } from "../../domain/childDay";
import { useChild } from "../useChild";
import { useMinute } from "../useClock";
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
