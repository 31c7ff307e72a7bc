import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";

import { announce } from "../../services/announce";
import { sayAloud } from "../../services/speech";
import { useCommand } from "../useCommand";
import { useFeedback } from "../useFeedback";
import { useRecord } from "../useRecords";

export function useFinish({ runId, child, isJustFinished }) {
  const { t } = useTranslation("checklist");
  const { status, coinValue } = useRecord("runs", runId);
  const send = useCommand();
  const play = useFeedback();
  const [isAskingPin, setIsAskingPin] = useState(false);
  const title = t("finish.title", { name: child.name });
  const coins = t(`finish.${status}`, { count: coinValue });

  const celebrate = useEffectEvent(() => {
    play("fanfare");
    announce(`${title} ${coins}`);
    if (child.readAloud) sayAloud(`${title} ${coins}`);
  });
  useEffect(() => {
    if (isJustFinished) celebrate();
  }, [isJustFinished]);

  return {
    title,
    coins,
    hint: t(`finish.${status}Hint`),
    isWaiting: status === "submitted",
    isAskingPin: isAskingPin && status === "submitted",
    askPin: () => setIsAskingPin(true),
    closePin: () => setIsAskingPin(false),
    approve() {
      setIsAskingPin(false);
      send("run.approve", { runId });
    },
  };
}
