import NetInfo from "@react-native-community/netinfo";
import { focusManager, onlineManager, QueryClient } from "@tanstack/react-query";
import { AppState } from "react-native";

/** A query client that knows when the device is connected and the app in front. */
export function createQueryClient(apiUrl) {
  // Before any listener is added, or iOS probes a Google address.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityMethod: "HEAD",
    reachabilityTest: async (response) => response.ok,
  });
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
      setOnline(isConnected !== false && isInternetReachable !== false),
    ),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener("change", (state) => setFocused(state === "active"));
    return () => listener.remove();
  });

  // "always": commands work offline, and a call that needs a connection says so instead of waiting.
  const options = { networkMode: "always" };
  return new QueryClient({
    defaultOptions: { queries: { ...options, refetchOnReconnect: true }, mutations: options },
  });
}
