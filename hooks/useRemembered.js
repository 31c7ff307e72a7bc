import { useCallback } from "react";
import { useStore } from "zustand";

import { useOpenFamily } from "../context/FamilyContext";

/** A small value kept on this device until sign-out, as [value, save]. It is never synced. */
export function useRemembered(name, fallback = null) {
  const { remembered } = useOpenFamily();
  const value = useStore(remembered, (state) => state[name]);
  const save = useCallback((next) => remembered.save({ [name]: next }), [remembered, name]);
  return [value ?? fallback, save];
}
