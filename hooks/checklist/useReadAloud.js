import { useEffect, useRef } from "react";
import { useTranslation } from "react-i18next";

import { motion } from "../../design";
import { hush, sayAloud } from "../../services/speech";
import { useSentBack } from "./useSentBack";

/** Says each new step, for a child whose parent asked for that. With no `step`, all are done. */
export function useReadAloud(checklist, step) {
  const { t } = useTranslation("checklist");
  const sentBack = useSentBack(checklist);
  const opening = useRef(sentBack ? [sentBack.message, sentBack.detail] : []);
  const words = checklist.child.readAloud && (step?.label ?? t("allTickedAloud"));

  useEffect(() => {
    if (!words) return;
    // After the tick's own note.
    const pause = setTimeout(() => {
      sayAloud([...opening.current, words].join("\n"));
      opening.current = [];
    }, motion.slow);
    return () => clearTimeout(pause);
  }, [words, step?.id]);

  useEffect(() => () => void hush(), []);
}
