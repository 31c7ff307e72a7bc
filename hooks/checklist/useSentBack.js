import { useTranslation } from "react-i18next";

import { useSteps } from "./useSteps";

/** The kind words and the parent's note for a run that was sent back, or null. */
export function useSentBack(checklist) {
  const { t } = useTranslation("checklist");
  const note = useSteps(checklist, (_, run) => (run?.sentBackUntil ? (run.note ?? "") : null));
  return note === null ? null : { message: t("sentBack"), detail: note };
}
