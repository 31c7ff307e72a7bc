import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useRef, useState } from "react";

import { goBack } from "../services/navigation";
import { useBrowserExitGuard } from "./useBrowserExitGuard";

/** Asks before a screen with unsaved edits is left, by any button or gesture. */
export function useGuardedExit(hasEdits) {
  const navigation = useNavigation();
  const [held, setHeld] = useState(null);
  const isLeaving = useRef(false);

  usePreventRemove(hasEdits, ({ data }) => {
    const go = () => navigation.dispatch(data.action);
    if (isLeaving.current) go();
    else setHeld({ go });
  });
  useBrowserExitGuard(hasEdits, () => setHeld({ go: goBack }));

  /** Leaves without asking, as after a save or a delete. */
  function leave(go = goBack) {
    isLeaving.current = true;
    go();
  }

  return {
    isAsking: held !== null,
    stay: () => setHeld(null),
    discard: () => leave(held.go),
    leave,
  };
}
