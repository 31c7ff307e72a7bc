import { createContext, use } from "react";
import { useStore } from "zustand";

export const DeviceContext = createContext(null);

export function useDevice() {
  return use(DeviceContext);
}

export function useSession() {
  return useDevice().session;
}

export function useUser() {
  return useStore(useDevice().account, (account) => account.user);
}

/** A setting of this device, as [value, save]. */
export function usePreference(name) {
  const { preferences } = useDevice();
  const value = useStore(preferences, (state) => state[name]);
  return [value, (next) => preferences.save({ [name]: next })];
}
