import { router } from "expo-router";

export function openHistory(childId, show = "everything") {
  router.push({ pathname: "/parent/history", params: { childId, show } });
}

/** The routine's page opens on the days that were being looked at. */
export function openRoutineStats({ id }, { view, span, anchor }) {
  const params = { id, childId: view.childId, kind: span.kind, day: anchor };
  router.push({ pathname: "/parent/history/routine/[id]", params });
}
