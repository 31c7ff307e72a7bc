import Ellipsis from "lucide-react-native/icons/ellipsis";
import Lock from "lucide-react-native/icons/lock";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { useListed } from "../../hooks/useRecords";
import { formatList } from "../../utils/format";
import { Avatar, ListGroup, Pill, RoundButton, Row, Toggle } from "../ui";
import { RoutineRow } from "./RoutineRow";
import { StepStrip } from "./StepStrip";

const MOST_FACES = 3;

export const RoutineCard = memo(function RoutineCard({ routine, isReadOnly, actions }) {
  const { t } = useTranslation("routines");
  const { isRoomy } = useLayout();
  const everyone = useListed("children");
  const children = everyone.filter(({ id }) => routine.childIds.includes(id));
  const names = formatList(children.map(({ name }) => name)) || t("nobody");
  const who = children.length > 2 && children.length === everyone.length ? t("everyone") : names;

  return (
    <ListGroup role="group" aria-label={routine.title}>
      <View>
        <RoutineRow
          large
          routine={routine}
          onPress={() => actions.edit(routine.id)}
          {...(isReadOnly && { trailing: <Pill icon={Lock} label={t("readOnly")} tone="muted" /> })}
          action={
            <RoundButton
              icon={Ellipsis}
              label={t("more", { title: routine.title })}
              onPress={() => actions.openMenu(routine.id)}
              style={styles.menu}
            />
          }
        />
        {isRoomy && <StepStrip steps={routine.steps} style={styles.steps} />}
      </View>
      <Toggle
        leading={children.length > 0 && <Faces of={children} />}
        label={t(routine.active ? "onFor" : "offFor", { who })}
        value={routine.active}
        onChange={(active) => actions.setActive(routine.id, active)}
      />
    </ListGroup>
  );
});

function Faces({ of }) {
  return (
    <Row gap="xs">
      {of.slice(0, MOST_FACES).map((child) => (
        <Avatar key={child.id} child={child} size={30} />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  menu: { marginHorizontal: -space.sm },
  steps: { paddingBottom: space.lg },
});
