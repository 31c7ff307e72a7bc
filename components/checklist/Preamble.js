import { useSentBack } from "../../hooks/checklist/useSentBack";
import { useRecord } from "../../hooks/useRecords";
import { PictureRow, WrenSays } from "../child";
import { Words } from "../ui";
import { useBandTitleSize } from "./useBandTitleSize";

/** Above the steps: a title too long for the band, and a parent's note. */
export function Preamble({ checklist }) {
  const { title } = checklist.routine;
  const isInBand = Boolean(useBandTitleSize(title));
  const sentBack = useSentBack(checklist);
  return (
    <>
      {!isInBand && (
        <Words variant="step" heading={1} center>
          {title}
        </Words>
      )}
      {sentBack && (
        <WrenSays pose="thinking" {...sentBack}>
          <StepsToRedo checklist={checklist} />
        </WrenSays>
      )}
    </>
  );
}

function StepsToRedo({ checklist }) {
  const { redoStepIds } = useRecord("runs", checklist.runId);
  const steps = checklist.routine.steps.filter(({ id }) => redoStepIds.includes(id));
  return steps.length > 0 && <PictureRow items={steps} most={6} size={40} tone="card" />;
}
