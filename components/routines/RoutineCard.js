import Ellipsis from "lucide-react-native/icons/ellipsis";
import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { useListed } from "../../hooks/useRecords";
import { formatList } from "../../utils/format";
import { ListGroup, Pill, RoundButton, Toggle } from "../ui";
import { RoutineRow } from "./RoutineRow";

export function RoutineCard({ routine, isReadOnly, actions }) {
  const { t } = useTranslation("routines");
  const names = useListed("children")
    .filter(({ id }) => routine.childIds.includes(id))
    .map(({ name }) => name);
  const who = formatList(names) || t("nobody");

  return (
    <ListGroup role="group" aria-label={routine.title}>
      <RoutineRow
        large
        routine={routine}
        onPress={() => actions.edit(routine)}
        {...(isReadOnly && { trailing: <Pill icon={Lock} label={t("readOnly")} tone="muted" /> })}
        action={
          <RoundButton
            icon={Ellipsis}
            label={t("more", { title: routine.title })}
            onPress={() => actions.openMenu(routine)}
          />
        }
      />
      <Toggle
        label={t(routine.active ? "onFor" : "offFor", { who })}
        value={routine.active}
        onChange={(active) => actions.setActive(routine, active)}
      />
    </ListGroup>
  );
}
