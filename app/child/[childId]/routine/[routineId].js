import { Finish, NotToday, OneStep, StepList, StepsPage } from "../../../../components/checklist";
import { useChecklist } from "../../../../hooks/checklist/useChecklist";

export default function ChecklistScreen() {
  const checklist = useChecklist();
  if (!checklist.isOffered || !checklist.routine) return <NotToday onLeave={checklist.leave} />;
  if (checklist.isFinished) return <Finish checklist={checklist} />;
  const Steps = checklist.child.oneStepMode ? OneStep : StepList;
  return (
    <StepsPage checklist={checklist}>
      <Steps checklist={checklist} />
    </StepsPage>
  );
}
