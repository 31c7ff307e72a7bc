import { moodOf, routinesLeft } from "../../domain/childDay";
import { useRemembered } from "../useRemembered";
import { useAgenda, useTimeline } from "../useTimeline";

/** What the picker shows of one child's day. */
export function useChildGlance(childId) {
  const timeline = useTimeline(childId);
  const agenda = useAgenda(timeline);
  const [timers] = useRemembered("stepTimers", {});
  return {
    mood: moodOf(agenda, timeline.dayAt(timeline.today)),
    left: routinesLeft(agenda).map(({ id, routine }) => ({ ...routine, id })),
    runningTimerId: Object.keys(timers).find((id) => id.includes(childId) && timers[id].isRunning),
  };
}
