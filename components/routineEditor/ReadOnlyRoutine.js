import { useTranslation } from "react-i18next";

import { useCommand } from "../../hooks/useCommand";
import { goBack } from "../../services/navigation";
import { ReadOnlyNotice } from "../premium";
import { DeleteRoutineButton, RoutineRow, StepList } from "../routines";
import { Button, Card, Page } from "../ui";

export function ReadOnlyRoutine({ routine }) {
  const { t } = useTranslation("routines");
  const send = useCommand();

  function leaveAndSend(type, fields) {
    goBack();
    send(type, { id: routine.id, ...fields });
  }

  return (
    <Page title={t("routine")} onBack={goBack}>
      <ReadOnlyNotice table="routines" />
      <Card>
        <RoutineRow large routine={routine} />
        <StepList steps={routine.steps} />
      </Card>
      <Button
        variant="quiet"
        label={t("switchOff")}
        onPress={() => leaveAndSend("routine.save", { active: false })}
      />
      <DeleteRoutineButton routine={routine} onDelete={() => leaveAndSend("routine.delete")} />
    </Page>
  );
}
