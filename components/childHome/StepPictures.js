import { PictureRow } from "../child";

/** A routine's steps. One that a parent pointed at shows as still to do. */
export function StepPictures({ item: { routine, run }, ...rest }) {
  const tickedIds = run?.checkedStepIds.filter((id) => !run.redoStepIds.includes(id));
  return <PictureRow items={routine.steps} tickedIds={tickedIds} {...rest} />;
}
