import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession, useUser } from "../../context/DeviceContext";
import { joinSchema } from "../../domain/schemas/accountForms";
import { enterFamily } from "../../services/enterFamily";
import { showToast } from "../../services/toast";
import { useRequestForm } from "./useRequestForm";

/** Takes the invite code first. Someone with no account yet makes one, and the code then goes. */
export function useJoin() {
  const { t } = useTranslation("account");
  const session = useSession();
  const isSignedIn = Boolean(useUser());
  const [isCodeHeld, setCodeHeld] = useState(false);

  async function send(invite) {
    if (!session.user()) return setCodeHeld(true);
    await enterFamily(session, "/family/join", invite);
    showToast({ message: t("join.done") });
  }

  const form = useRequestForm({
    schema: joinSchema,
    values: { code: "" },
    fieldOf: { bad_invite: "code" },
    send,
  });

  const sendHeldCode = useEffectEvent(() => form.submit());
  useEffect(() => {
    if (isCodeHeld && isSignedIn) sendHeldCode();
  }, [isCodeHeld, isSignedIn]);

  return { form, needsAccount: isCodeHeld && !isSignedIn, editCode: () => setCodeHeld(false) };
}
