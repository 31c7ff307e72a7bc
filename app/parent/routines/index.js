import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { useDraggingSoon } from "../../../components/dragging";
import { ShowMore } from "../../../components/lists";
import { ReadOnlyNotice } from "../../../components/premium";
import { RoutineCard, RoutineMenu } from "../../../components/routines";
import { Blank, Button, Grid, Page } from "../../../components/ui";
import { useRoutines } from "../../../hooks/routines/useRoutines";
import { goBack } from "../../../services/navigation";

export default function RoutinesScreen() {
  useDraggingSoon();
  const { t } = useTranslation("routines");
  const { routines, isReadOnly, addRoutine, cardActions, menu } = useRoutines();
  const add = { icon: Plus, label: t("addRoutine"), onPress: addRoutine };

  return (
    <Page
      wide
      title={t("title")}
      onBack={goBack}
      actions={routines.length > 0 && <Button {...add} label={t("add")} aria-label={add.label} />}
    >
      {routines.some(({ id }) => isReadOnly(id)) && <ReadOnlyNotice table="routines" />}
      {routines.length === 0 && (
        <Blank title={t("empty.title")} message={t("empty.message")} action={add} />
      )}
      <ShowMore as={Grid} minWidth={340} step={12}>
        {routines.map((routine) => (
          <RoutineCard
            key={routine.id}
            routine={routine}
            isReadOnly={isReadOnly(routine.id)}
            actions={cardActions}
          />
        ))}
      </ShowMore>
      {menu && <RoutineMenu {...menu} />}
    </Page>
  );
}
