import { router, usePathname } from "expo-router";
import { useEffect } from "react";

import { useOpenFamily } from "../../context/FamilyContext";
import { useServices } from "../../context/ServicesContext";
import { addressOfReminder } from "../../notifications/reminders";

/** A reminder opens its routine. An alert opens Approvals, whose layout asks for the PIN. */
export function useNotificationTaps() {
  const { notifier, push } = useServices();
  const { store, sync } = useOpenFamily();
  // The first screen redirects, which would undo the tap that started the app.
  const hasLanded = usePathname() !== "/";

  useEffect(() => {
    if (!hasLanded) return;
    return notifier?.onTap((data) => {
      const address = addressOfReminder(data, store.getState());
      if (address) router.navigate(address);
    });
  }, [hasLanded, notifier, store]);

  useEffect(() => {
    if (!hasLanded) return;
    return push?.onReceive(({ data, tapped }) => {
      if (tapped && data.type === "submitted") router.navigate("/parent/approvals");
      // The sync loop shows a failure, and tries again.
      sync().catch(() => {});
    });
  }, [hasLanded, push, sync]);
}
