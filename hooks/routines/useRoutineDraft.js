import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";

import { ROUTINE_TEMPLATES } from "../../constants/routineTemplates";
import { BLANK_ROUTINE, copyOf } from "../../domain/routines";
import { routineFromTemplate } from "../../utils/routines";
import { useAddressedChildIds } from "../children/useAddressedChildIds";
import { useRecord } from "../useRecords";

/** What a new routine starts from: a copy, a template or a blank. Null until one is chosen. */
export function useRoutineDraft() {
  const { t } = useTranslation("routines");
  const { template, copy } = useLocalSearchParams();
  const original = useRecord("routines", copy);
  const childIds = useAddressedChildIds();

  function draft() {
    if (original) return copyOf(original, t("copySuffix"));
    if (!template) return null;
    const isKnown = Object.keys(ROUTINE_TEMPLATES).includes(template);
    return { ...(isKnown ? routineFromTemplate(template) : BLANK_ROUTINE), childIds };
  }

  return { draft: draft(), choose: (name) => router.setParams({ template: name }) };
}
