import { createContext, use } from "react";
import { useStore } from "zustand";

import { useDevice } from "./DeviceContext";

/** Lets a screen read the family through a store of its own; see ScreenScope. */
export const ScreenStoreContext = createContext(null);

/** The signed-in parent's open family (see sync/index.js), or null while there is none. */
export function useOpenFamily() {
  return use(OpenFamilyContext);
}

/** `select` must return something already in the state, or a plain value. */
export function useFamilyState(select) {
  const family = useOpenFamily();
  return useStore(use(ScreenStoreContext) ?? family.store, select);
}

const OpenFamilyContext = createContext(null);

/** Shows `children` once a family is open, and mounts them afresh for each family. */
export function FamilyProvider({ children }) {
  const family = useStore(useDevice().account, (account) => account.family);
  if (!family) return null;
  return (
    <OpenFamilyContext key={family.scope} value={family}>
      {children}
    </OpenFamilyContext>
  );
}
