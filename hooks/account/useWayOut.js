import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useDevice } from "../../context/DeviceContext";
import { showToast } from "../../services/toast";
import { useTypedEmail } from "./useTypedEmail";

export function useSignOut() {
  const { session, preferences } = useDevice();
  return useWayOut(() => session.signOut(preferences.getState().deviceId));
}

export function useDeleteAccount() {
  const { t } = useTranslation("account");
  const { session } = useDevice();
  return useWayOut(async () => {
    await session.deleteAccount();
    showToast({ message: t("deletion.done") });
  });
}

function useWayOut(leave) {
  const { preferences } = useDevice();
  return useMutation({
    mutationFn: leave,
    onSuccess() {
      useTypedEmail.setState("");
      preferences.save({ setupDraft: null });
    },
  });
}
