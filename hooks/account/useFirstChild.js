import { useLayoutEffect } from "react";

import { useDevice } from "../../context/DeviceContext";
import { useOpenFamily } from "../../context/FamilyContext";
import { useCommand } from "../useCommand";
import { useFamily } from "../useRecords";

/** Ends Family Setup: adds the child from its draft, before Today is first painted. */
export function useFirstChild() {
  const { preferences } = useDevice();
  const { user } = useOpenFamily();
  const { ownerUid } = useFamily();
  const send = useCommand();

  useLayoutEffect(() => {
    async function finish({ uid, child }) {
      if (child && uid === user.uid && uid === ownerUid) await send("child.save", child);
      await preferences.save({ setupDraft: null });
    }
    const { setupDraft } = preferences.getState();
    if (setupDraft) finish(setupDraft);
  }, [preferences, user, ownerUid, send]);
}
