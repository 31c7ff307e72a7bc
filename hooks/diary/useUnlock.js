import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useSession } from "../../context/DeviceContext";
import { keyCodeSchema } from "../../domain/schemas/diary";
import { claimKeys } from "../../services/keys";
import { showToast } from "../../services/toast";
import { describeError } from "../../utils/describeError";
import { useSchemaForm } from "../useEditor";
import { useKeys } from "./useKeys";

/** Takes a typed or scanned code, and adds the keys behind it to this device's. */
export function useUnlock() {
  const { t } = useTranslation("diary");
  const { api } = useSession();
  const { receive } = useKeys();
  const form = useSchemaForm(keyCodeSchema, { code: "" });
  const [failure, setFailure] = useState(null);
  // The server gives a code's keys once, so they are held for a retry if storing them fails.
  const [claimed, setClaimed] = useState(null);
  const [isScanning, setScanning] = useState(false);

  const submit = form.handleSubmit(async ({ code }) => {
    setFailure(null);
    let keys;
    try {
      keys = claimed?.code === code ? claimed.keys : await claimKeys(api, code);
      await receive(keys);
      setClaimed(null);
      form.reset();
      showToast({ message: t("unlock.done") });
    } catch (error) {
      if (keys) setClaimed({ code, keys });
      setFailure(keys ? t("pending.failed") : describeError(error));
    }
  });

  return {
    control: form.control,
    isBusy: form.formState.isSubmitting,
    failure,
    clearFailure: () => setFailure(null),
    submit: () => submit(),
    isScanning,
    setScanning,

    takeScan(code) {
      setScanning(false);
      form.setValue("code", code);
      submit();
    },
  };
}
