import { useEffect, useState } from "react";

import { useDevice, usePreference } from "../../context/DeviceContext";
import { lockSecondsLeft, tryPin } from "../../services/pin";
import { useFamily } from "../useRecords";

export function usePinCheck(onPass) {
  const { preferences } = useDevice();
  const { pinHash } = useFamily();
  const [lockedAt] = usePreference("pinLockedAt");
  const [now, setNow] = useState(Date.now);
  const [wasWrong, setWasWrong] = useState(false);
  const secondsLocked = lockSecondsLeft(lockedAt, now);
  const isLocked = secondsLocked > 0;

  useEffect(() => {
    if (!isLocked) return;
    const timer = setInterval(() => setNow(Date.now()), 1000);
    return () => clearInterval(timer);
  }, [isLocked]);

  function check(pin) {
    const isRight = tryPin(pin, pinHash, preferences);
    setNow(Date.now());
    setWasWrong(preferences.getState().wrongPins > 0);
    if (isRight) onPass();
  }

  return { check, secondsLocked, wasWrong };
}
