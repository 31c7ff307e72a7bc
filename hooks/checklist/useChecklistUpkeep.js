import { useEffect } from "react";

import { useFamilyState, useOpenFamily } from "../../context/FamilyContext";
import { latestNewsIn } from "../../domain/goodNews";
import { timersRunOut } from "../../domain/stepTimers";
import { i18n } from "../../locales";
import { announce } from "../../services/announce";
import { useFeedback } from "../useFeedback";
import { useRemembered } from "../useRemembered";

const CHECK_MS = 250;
const TOO_LATE_TO_CHIME_MS = 60_000;

/** What the children's screens need done whichever screen is in front. */
export function useChecklistUpkeep() {
  useNewsBaseline();
  useTimerChimes();
}

// What happened before this device first loaded the family is not news.
function useNewsBaseline() {
  const { store } = useOpenFamily();
  const isLoaded = useFamilyState((state) => state.tables.families.size > 0);
  const [since, saveSince] = useRemembered("newsSince");

  useEffect(() => {
    if (isLoaded && since === null) saveSince(latestNewsIn(store.getState().tables));
  }, [isLoaded, since, saveSince, store]);
}

function useTimerChimes() {
  const [timers, saveTimers] = useRemembered("stepTimers");
  const play = useFeedback();

  useEffect(() => {
    if (!Object.values(timers ?? {}).some((timer) => timer.isRunning)) return;
    const watch = setInterval(() => {
      const ended = timersRunOut(timers, Date.now());
      if (ended.length === 0) return;
      clearInterval(watch);
      saveTimers({ ...timers, ...Object.fromEntries(ended) });
      if (ended.every(([, { at }]) => Date.now() - at > TOO_LATE_TO_CHIME_MS)) return;
      play("chime");
      announce(i18n.t("checklist:timer.over"));
    }, CHECK_MS);
    return () => clearInterval(watch);
  }, [timers, saveTimers, play]);
}
