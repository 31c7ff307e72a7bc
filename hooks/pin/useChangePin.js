import { useTranslation } from "react-i18next";

import { useDevice } from "../../context/DeviceContext";
import { showToast } from "../../services/toast";
import { useCommand } from "../useCommand";

export function useChangePin(onChanged) {
  const { t } = useTranslation("pin");
  const { preferences } = useDevice();
  const send = useCommand();

  return async function changePin(pinHash) {
    if (!(await send("family.update", { pinHash }))) return;
    preferences.save({ wrongPins: 0, pinLockedAt: null });
    showToast({ message: t("changed") });
    onChanged();
  };
}
