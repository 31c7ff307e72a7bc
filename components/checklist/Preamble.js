import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { useSentBack } from "../../hooks/checklist/useSentBack";
import { useLayout } from "../../hooks/useLayout";
import { useRecord } from "../../hooks/useRecords";
import { formatList } from "../../utils/format";
import { PictureRow, WrenSays } from "../child";
import { Words } from "../ui";
import { useBandTitleSize } from "./useBandTitleSize";

/** Above the steps: a title too long for the band, and a parent's note. */
export function Preamble({ checklist }) {
  const { title } = checklist.routine;
  const isInBand = Boolean(useBandTitleSize(title));
  const { isLargeText } = useLayout();
  const sentBack = useSentBack(checklist);
  return (
    <>
      {!isInBand && (
        <Words variant={isLargeText ? "childLabel" : "step"} heading={1} center>
          {title}
        </Words>
      )}
      {sentBack && (
        <WrenSays centred pose="thinking" {...sentBack}>
          <StepsToRedo checklist={checklist} />
        </WrenSays>
      )}
    </>
  );
}

function StepsToRedo({ checklist }) {
  const { t } = useTranslation("checklist");
  const { redoStepIds } = useRecord("runs", checklist.runId);
  const steps = checklist.routine.steps.filter(({ id }) => redoStepIds.includes(id));
  if (steps.length === 0) return null;
  const spoken = t("lookAgainAt", { steps: formatList(steps.map((step) => step.label)) });
  return (
    <View accessible role="img" aria-label={spoken}>
      <PictureRow items={steps} most={6} size={40} tone="card" />
    </View>
  );
}
