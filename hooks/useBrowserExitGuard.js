import { use, useEffect, useEffectEvent } from "react";
import { Platform } from "react-native";

import { InFrontContext } from "../context/InFrontContext";

/**
 * The ways out of a screen that the router cannot stop: the browser asks about a reload or a closing
 * tab itself, and its Back button calls `onBack` instead of going back.
 */
export function useBrowserExitGuard(hasEdits, onBack) {
  const isInFront = use(InFrontContext);

  const holdBack = useEffectEvent((event) => {
    const isBackButton = event.navigationType === "traverse" && event.userInitiated;
    if (!isInFront || !isBackButton || !event.cancelable) return;
    event.preventDefault();
    onBack();
  });

  useEffect(() => {
    if (!hasEdits || Platform.OS !== "web") return;
    const listening = new AbortController();
    const { signal } = listening;
    window.addEventListener("beforeunload", (event) => event.preventDefault(), { signal });
    window.navigation?.addEventListener("navigate", (event) => holdBack(event), { signal });
    return () => listening.abort();
  }, [hasEdits]);
}
