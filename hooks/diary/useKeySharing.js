import { useMutation } from "@tanstack/react-query";
import { useState } from "react";

import { useSession } from "../../context/DeviceContext";
import { offerKeys } from "../../services/keys";
import { showToast } from "../../services/toast";
import { describeError } from "../../utils/describeError";
import { useKeys } from "./useKeys";
import { useRecovery } from "./useRecovery";

/** Makes the codes that pass this device's keys on. `shown` is the one on screen. */
export function useKeySharing() {
  const { api } = useSession();
  const { keys } = useKeys();
  const recovery = useRecovery();
  const [shown, setShown] = useState(null);
  const [isAskingToReplace, setAskingToReplace] = useState(false);

  const offer = useMutation({
    mutationFn: (kind) => offerKeys(api, keys, kind),
    onSuccess(made, kind) {
      setShown({ kind, ...made });
      if (kind === "recovery") recovery.refetch();
    },
    onError: (error) => showToast({ message: describeError(error) }),
    gcTime: 0,
  });

  function make(kind) {
    setAskingToReplace(false);
    // Of two recovery codes on their way at once, the one shown might not be the one kept.
    if (!offer.isPending) offer.mutate(kind);
  }

  return {
    recovery,
    shown,
    making: offer.isPending ? offer.variables : null,
    isAskingToReplace,
    make,
    askForRecovery: () => (recovery.isMissing ? make("recovery") : setAskingToReplace(true)),
    keepRecovery: () => setAskingToReplace(false),
    hide: () => setShown(null),
  };
}
