import { useSentBack } from "../../hooks/checklist/useSentBack";
import { WrenSays } from "../child";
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
      {sentBack && <WrenSays pose="thinking" {...sentBack} />}
    </>
  );
}
