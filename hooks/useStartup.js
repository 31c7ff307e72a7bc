import { loadAsync as loadFonts } from "expo-font";
import { useCallback, useEffect, useState } from "react";

import { useServices } from "../context/ServicesContext";
import { fontFiles } from "../design/fonts";
import { openDevice } from "../services/device";

/** One of `device`, `error` and `isInOtherTab`, or none of them while starting. */
export function useStartup() {
  const services = useServices();
  const [outcome, setOutcome] = useState({});

  const open = useCallback(() => start(services, setOutcome), [services]);
  useEffect(() => void open(), [open]);

  return { ...outcome, reopen: open };
}

async function start(services, onOutcome) {
  // The system's fonts will do if ours can't be had.
  const fonts = loadFonts(fontFiles).catch(() => {});
  let isInOtherTab = false;
  try {
    await services.holdTabLock?.(() => {
      isInOtherTab = true;
      onOutcome({ isInOtherTab });
    });
    const device = await openDevice(services);
    await fonts;
    if (!isInOtherTab) onOutcome({ device });
  } catch (error) {
    onOutcome({ error });
  }
}
