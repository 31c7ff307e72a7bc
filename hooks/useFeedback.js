import { useCallback } from "react";

import { useDevice } from "../context/DeviceContext";
import { giveFeedback } from "../services/feedback";

/**
 * `play("tick" | "snap" | "coins" | "chime" | "fanfare")` sounds and buzzes, as far as this device's
 * switches allow. `rise`, from 0 to 1, takes the sound up a scale.
 */
export function useFeedback() {
  const { preferences } = useDevice();
  return useCallback(
    (cue, { rise } = {}) => {
      const { sound, haptics } = preferences.getState();
      giveFeedback(cue, { sound, haptics, rise });
    },
    [preferences],
  );
}
