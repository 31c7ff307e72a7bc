import { useIsFocused } from "expo-router";
import { use, useLayoutEffect, useState } from "react";
import { createStore } from "zustand/vanilla";

import { ScreenStoreContext, useOpenFamily } from "../../context/FamilyContext";
import { InFrontContext } from "../../context/InFrontContext";

/**
 * Covered screens and other tabs stay mounted. Each reads a store of its own that follows the family
 * only while it is in front, so a tick never renders what nobody can see.
 */
export function ScreenScope({ children }) {
  const { store } = useOpenFamily();
  const isFocused = useIsFocused();
  const isInFront = use(InFrontContext) && isFocused;
  const [ownStore] = useState(() => createStore(() => store.getState()));

  useLayoutEffect(() => {
    if (!isInFront) return;
    const follow = (state) => ownStore.setState(state, true);
    follow(store.getState());
    return store.subscribe(follow);
  }, [isInFront, store, ownStore]);

  return (
    <InFrontContext value={isInFront}>
      <ScreenStoreContext value={ownStore}>{children}</ScreenStoreContext>
    </InFrontContext>
  );
}
