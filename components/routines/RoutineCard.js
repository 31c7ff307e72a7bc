import Ellipsis from "lucide-react-native/icons/ellipsis";
import Lock from "lucide-react-native/icons/lock";
import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { useListed } from "../../hooks/useRecords";
import { formatList } from "../../utils/format";
import { Avatar, Column, ListGroup, Pill, RoundButton, Row, Toggle, Words } from "../ui";
import { RoutineRow } from "./RoutineRow";
import { StepList } from "./StepList";

const MOST_FACES = 3;
const MOST_STEPS = 6;

export const RoutineCard = memo(function RoutineCard({ routine, isReadOnly, actions }) {
  const { t } = useTranslation("routines");
  const { isRoomy, isLargeOnPhone } = useLayout();
  const everyone = useListed("children");
  const children = everyone.filter(({ id }) => routine.childIds.includes(id));
  const names = formatList(children.map(({ name }) => name)) || t("nobody");
  const who = children.length > 2 && children.length === everyone.length ? t("everyone") : names;
  const showsFaces = children.length > 0 && !isLargeOnPhone;

  return (
    <ListGroup role="group" aria-label={routine.title} style={styles.card}>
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
      <Toggle
        leading={showsFaces && <Faces of={children} />}
        label={t(routine.active ? "onFor" : "offFor", { who })}
        value={routine.active}
        onChange={(active) => actions.setActive(routine.id, active)}
      />
      {isRoomy && <FirstSteps steps={routine.steps} />}
    </ListGroup>
  );
});

function FirstSteps({ steps }) {
  const { t } = useTranslation("routines");
  const shown = steps.length > MOST_STEPS ? steps.slice(0, MOST_STEPS - 1) : steps;
  return (
    <Column style={styles.steps}>
      <StepList steps={shown} />
      {shown.length < steps.length && (
        <Words variant="label" tone="muted">
          {t("steps.more", { count: steps.length - shown.length })}
        </Words>
      )}
    </Column>
  );
}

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
  card: { flexGrow: 1 },
  menu: { marginHorizontal: -space.sm },
  steps: { paddingVertical: space.lg },
});
