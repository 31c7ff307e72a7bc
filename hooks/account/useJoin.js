import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../context/DeviceContext";
import { joinSchema } from "../../domain/schemas/accountForms";
import { enterFamily } from "../../services/enterFamily";
import { showToast } from "../../services/toast";
import { useRequestForm } from "./useRequestForm";

/** Takes the invite code first. Someone who is signed out signs in, and the code then goes. */
export function useJoin() {
  const { t } = useTranslation("account");
  const { session, account } = useDevice();
  const [needsAccount, setNeedsAccount] = useState(false);

  async function send(invite) {
    if (!session.user()) return setNeedsAccount(true);
    await enterFamily(session, "/family/join", invite);
    showToast({ message: t("join.done") });
  }

  const form = useRequestForm({
    schema: joinSchema,
    values: { code: "" },
    fieldOf: { bad_invite: "code" },
    send,
  });

  const onAccountChange = useEffectEvent(({ user }) => {
    if (!needsAccount || !user) return;
    setNeedsAccount(false);
    if (user.familyId) showToast({ message: t("join.hasFamily") });
    else form.submit();
  });
  useEffect(() => account.subscribe((state) => onAccountChange(state)), [account]);

  return { form, needsAccount, editCode: () => setNeedsAccount(false) };
}
