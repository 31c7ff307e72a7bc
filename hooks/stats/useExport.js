import { useMutation } from "@tanstack/react-query";
import { useTranslation } from "react-i18next";

import { useOpenFamily } from "../../context/FamilyContext";
import { motion } from "../../design";
import { familyAsCsv, familyAsJson } from "../../domain/stats/export";
import { shareFile } from "../../services/shareFile";

const FORMATS = {
  csv: { write: familyAsCsv, mimeType: "text/csv", uti: "public.comma-separated-values-text" },
  json: { write: familyAsJson, mimeType: "application/json", uti: "public.json" },
};

/** A mutation that takes "csv" or "json". It reads only the device, so it works offline. */
export function useExport(onSuccess) {
  const { t } = useTranslation("stats");
  const { store, now } = useOpenFamily();

  async function exportAs(format) {
    // Years of rows hold the thread for a moment, so the sheet first gets to say that it is busy.
    await new Promise((resolve) => setTimeout(resolve, motion.instant));
    const { tables, today } = store.getState();
    const { write, ...type } = FORMATS[format];
    const text = write(tables, { today, now: now(), t });
    return shareFile({ name: `pennywren-${today}.${format}`, text, ...type });
  }

  return useMutation({ mutationFn: exportAs, networkMode: "always", onSuccess });
}
