import Copy from "lucide-react-native/icons/copy";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { ListGroup, ListRow, Sheet } from "../ui";
import { DeleteRoutineButton } from "./DeleteRoutineButton";

export function RoutineMenu({ routine, onClose, onEdit, onDuplicate, onDelete }) {
  const { t } = useTranslation("routines");
  return (
    <Sheet title={routine.title} onClose={onClose}>
      <ListGroup bare>
        <ListRow icon={Pencil} title={t("edit")} onPress={onEdit} />
        <ListRow icon={Copy} title={t("duplicate")} onPress={onDuplicate} />
      </ListGroup>
      <DeleteRoutineButton routine={routine} onDelete={onDelete} />
    </Sheet>
  );
}
