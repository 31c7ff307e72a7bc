import { useEffect } from "react";

import { useUser } from "../../context/DeviceContext";
import { useServices } from "../../context/ServicesContext";
import { eraseSharedFiles } from "../../services/shareFile";

/** However a family left this device, nothing that names its children may ring or stay behind. */
export function useQuietWithoutFamily() {
  const { notifier, push } = useServices();
  const hasFamily = Boolean(useUser()?.familyId);

  useEffect(() => {
    if (hasFamily) return;
    // After a sign-out with no connection the server still has the token. What fails here is tried
    // again at the next start.
    Promise.allSettled([
      notifier?.setPending([]),
      notifier?.dismissAll(),
      push?.unregister(),
      eraseSharedFiles?.(),
    ]);
  }, [hasFamily, notifier, push]);
}
