import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, Sheet } from "../ui";
import { DeleteRoutineButton } from "./DeleteRoutineButton";

export function RoutineMenu({ routine, actions }) {
  const { t } = useTranslation("routines");
  return (
    <Sheet title={routine.title} onClose={actions.closeMenu}>
      <ListGroup bare>
        <ListRow icon={Pencil} title={t("edit")} onPress={() => actions.edit(routine)} />
        <ListRow icon={Copy} title={t("duplicate")} onPress={() => actions.duplicate(routine)} />
      </ListGroup>
      <DeleteRoutineButton routine={routine} onDelete={() => actions.remove(routine)} />
    </Sheet>
  );
}
