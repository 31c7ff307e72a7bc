import { use, useEffect } from "react";
import { useTranslation } from "react-i18next";

import { useFamilyState } from "../../context/FamilyContext";
import { InFrontContext } from "../../context/InFrontContext";
import { useKeys } from "../../hooks/diary/useKeys";
import { useStartKey } from "../../hooks/diary/useStartKey";
import { useFamily } from "../../hooks/useRecords";
import { Blank, Loading, Trouble } from "../ui";

/** Shows until it is known whether this device has the key. A family with none gets one here. */
export function KeyPending() {
  const { t } = useTranslation("diary");
  const { status, retry } = useKeys();
  const { mutate: startKey, isError } = useStartKey();
  const isOffline = useFamilyState((state) => state.isOffline);
  const needsKey = useFamily().keyCheck === null && use(InFrontContext);

  useEffect(() => {
    if (needsKey) startKey();
  }, [needsKey, startKey]);

  if (status === "failed" || isError) {
    return <Trouble message={t("pending.failed")} onRetry={isError ? () => startKey() : retry} />;
  }
  if (status === "starting" && isOffline) {
    return (
      <Blank compact pose="sleeping" title={t("pending.title")} message={t("pending.offline")} />
    );
  }
  return <Loading />;
}
