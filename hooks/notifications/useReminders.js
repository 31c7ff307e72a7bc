import { useEffect } from "react";
import { AppState } from "react-native";
import { shallow } from "zustand/shallow";

import { usePreference } from "../../context/DeviceContext";
import { useOpenFamily } from "../../context/FamilyContext";
import { useServices } from "../../context/ServicesContext";
import { isHandedIn } from "../../domain/runs";
import { remindersFor } from "../../notifications/reminders";
import { useRemembered } from "../useRemembered";
import { usePermission } from "./usePermission";

// Planning waits until the tap or the start that called for it has been painted.
const PLAN_DELAY_MS = 500;

/** Keeps this device's pending reminders in step with the family's records. */
export function useReminders() {
  const { notifier, crashReports } = useServices();
  const { store, now } = useOpenFamily();
  const [clockOffset] = useRemembered("clockOffset");
  const [isWanted] = usePreference("reminders");
  const { status } = usePermission();

  useEffect(() => {
    if (!status) return;
    const isOn = isWanted && status === "granted";
    let timer = setTimeout(plan, PLAN_DELAY_MS);

    function plan() {
      clearTimeout(timer);
      const { tables } = store.getState();
      const reminders = isOn ? remindersFor(tables, { now: now(), clockOffset }) : [];
      notifier.setPending(reminders).catch((error) => crashReports?.report(error));
    }

    const stopFollowing = store.subscribe((state, before) => {
      if (shallow(whatMatters(state), whatMatters(before))) return;
      clearTimeout(timer);
      timer = setTimeout(plan, PLAN_DELAY_MS);
    });
    // Timers stop in the background, and a phone is often locked straight after "I'm done!".
    const appState = AppState.addEventListener("change", plan);

    return () => {
      clearTimeout(timer);
      stopFollowing();
      appState.remove();
    };
  }, [status, isWanted, clockOffset, store, now, notifier, crashReports]);
}

// A tick changes none of these, so it costs no planning.
function whatMatters({ tables: { families, children, routines, daysOff, runs }, today }) {
  const done = [...runs.values()].filter((run) => run.date >= today && isHandedIn(run));
  return [today, families, children, routines, daysOff, ...done.map((run) => run.id)];
}
