import { loadAsync as loadFonts } from "expo-font";
import { useEffect, useReducer, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { fontFiles } from "../design/fonts";
import { openDevice } from "../services/device";

/** One of `device`, `error` and `isInOtherTab`, or none of them while starting. */
export function useStartup() {
  const services = useServices();
  const [outcome, setOutcome] = useState({});
  const [attempt, reopen] = useReducer((count) => count + 1, 0);

  useEffect(() => {
    // A retry takes the tab lock from the attempt before it, which must not report another tab.
    let isLatest = true;
    start(services, (next) => isLatest && setOutcome(next));
    return () => {
      isLatest = false;
    };
  }, [services, attempt]);

  return { ...outcome, reopen };
}

async function start(services, onOutcome) {
  // The system's fonts will do if ours can't be had.
  const fonts = loadFonts(fontFiles).catch(() => {});
  let device;
  let isInOtherTab = false;
  try {
    await services.holdTabLock?.(() => {
      isInOtherTab = true;
      // An answer still on its way must not be written over the other tab's.
      device?.account.getState().family?.close();
      onOutcome({ isInOtherTab });
    });
    device = await openDevice(services);
    await fonts;
    if (!isInOtherTab) onOutcome({ device });
  } catch (error) {
    onOutcome({ error });
  }
}
