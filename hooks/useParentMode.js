import { router, useFocusEffect } from "expo-router";
import { useCallback, useEffect } from "react";
import { AppState } from "react-native";
import { useStore } from "zustand";

import { useDevice } from "../context/DeviceContext";
import { hideToast } from "../services/toast";

const IDLE_MS = 5 * 60_000;
const STEP_MS = 5000;

export function useIsParentMode() {
  return useStore(useDevice().preferences, (state) => !state.isChildMode && !hasIdled(state));
}

/** Any screen for children locks the parent's side, however it was reached. */
export function useEnterChildMode() {
  const { preferences } = useDevice();
  useFocusEffect(
    useCallback(() => {
      if (!preferences.getState().isChildMode) lock(preferences);
    }, [preferences]),
  );
}

/** Opens parent mode after the PIN, and goes back to the picker once the parent has walked away. */
export function useParentVisit() {
  const { preferences } = useDevice();

  useEffect(() => {
    function leaveIfIdle() {
      if (preferences.getState().isChildMode || !hasIdled(preferences.getState())) return;
      lock(preferences);
      router.push("/who");
    }
    const timer = setInterval(leaveIfIdle, STEP_MS);
    const listener = AppState.addEventListener("change", leaveIfIdle);
    return () => {
      clearInterval(timer);
      listener.remove();
    };
  }, [preferences]);

  return {
    begin: () => preferences.save({ isChildMode: false, parentActiveAt: Date.now() }),

    noteActivity() {
      const state = preferences.getState();
      const isWorthSaving = idleTime(state) > STEP_MS && !state.isChildMode && !hasIdled(state);
      if (isWorthSaving) preferences.save({ parentActiveAt: Date.now() });
    },
  };
}

function lock(preferences) {
  // A toast can hold a parent's Undo.
  hideToast();
  preferences.save({ isChildMode: true });
}

function hasIdled(state) {
  return !state.isParentsOwn && idleTime(state) >= IDLE_MS;
}

function idleTime({ parentActiveAt }) {
  return parentActiveAt === null ? 0 : Math.abs(Date.now() - parentActiveAt);
}
