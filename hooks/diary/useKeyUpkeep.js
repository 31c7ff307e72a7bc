import { useEffect } from "react";

import { useDevice } from "../../context/DeviceContext";
import { useOpenFamily } from "../../context/FamilyContext";
import { useKeyring, useKeys } from "./useKeys";

/** Takes up a new key as soon as the server accepts it, and lets the keys go at sign-out. */
export function useKeyUpkeep() {
  const { account } = useDevice();
  const family = useOpenFamily();
  const keyring = useKeyring();
  useKeys();

  useEffect(
    () =>
      account.subscribe((state) => {
        if (state.family !== family) keyring.forget();
      }),
    [account, family, keyring],
  );
}
