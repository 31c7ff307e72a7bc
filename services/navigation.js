import { router } from "expo-router";

/** A screen opened by a link or a reload has nothing behind it, so it goes to `fallback`. */
export function goBack(fallback = "/") {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
