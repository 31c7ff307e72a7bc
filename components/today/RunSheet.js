import Check from "lucide-react-native/icons/check";
import Minus from "lucide-react-native/icons/minus";
import Pencil from "lucide-react-native/icons/pencil";
import RotateCcw from "lucide-react-native/icons/rotate-ccw";
import SkipForward from "lucide-react-native/icons/skip-forward";
import Undo from "lucide-react-native/icons/undo-2";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { isHandedIn } from "../../domain/runs";
import { useRunSheet } from "../../hooks/today/useRunSheet";
import { useRunWords } from "../../hooks/today/useRunWords";
import { useLayout } from "../../hooks/useLayout";
import { DecisionButtons, RejectSheet } from "../approvals";
import { StepList } from "../routines";
import { Avatar, Banner, Button, CoinPill, Column, Icon, ListRow, Row, Sheet } from "../ui";
import { RunStatus } from "./RunStatus";

const ACTION_ICONS = { undo: Undo, skip: SkipForward, bringBack: Undo, edit: Pencil };

const STEP_MARKS = {
  ticked: { icon: Check, tone: "primary" },
  unticked: { icon: Minus, tone: "outline" },
  again: { icon: RotateCcw, tone: "coin" },
};

export function RunSheet({ item, child, onClose }) {
  const { routine, run, status, coinValue } = item;
  const { when, state } = useRunWords(item);
  const sheet = useRunSheet(item, onClose);
  const { isShort, isLargeText } = useLayout();
  const hasRoomForFooter = !isShort && !isLargeText;
  const actions = <Actions sheet={sheet} title={routine.title} name={child.name} />;

  return (
    <Sheet title={routine.title} onClose={onClose} footer={hasRoomForFooter && actions}>
      <ListRow
        flush
        leading={<Avatar child={child} size={40} />}
        title={child.name}
        subtitle={when}
        trailing={
          <Row wrap gap="sm">
            <RunStatus item={item} label={state} />
            <CoinPill amount={coinValue} />
          </Row>
        }
      />
      {status === "sent_back" && run.note ? <Banner emoji="💬" message={run.note} /> : null}
      <StepList steps={routine.steps} markOf={(step) => <StepMark step={step} run={run} />} />
      {!hasRoomForFooter && actions}
      {sheet.isRejecting && (
        <RejectSheet
          {...{ run, routine, child }}
          onClose={() => sheet.setRejecting(false)}
          onSent={onClose}
        />
      )}
    </Sheet>
  );
}

function StepMark({ step, run }) {
  const { t } = useTranslation("today");
  const isTicked = isHandedIn(run) || run?.checkedStepIds.includes(step.id);
  const tick = isTicked ? "ticked" : "unticked";
  const mark = run?.redoStepIds.includes(step.id) ? "again" : tick;
  return (
    <View accessible role="img" aria-label={t(`run.${mark}`)}>
      <Icon strokeWidth={3} {...STEP_MARKS[mark]} />
    </View>
  );
}

function Actions({ sheet: { approve, markDone, others, setRejecting }, title, name }) {
  const { t } = useTranslation("today");
  return (
    <Column gap="sm">
      {approve && (
        <DecisionButtons
          title={title}
          name={name}
          onApprove={approve}
          onReject={() => setRejecting(true)}
        />
      )}
      {markDone && <Button icon={Check} label={t("approvals:markDone")} onPress={markDone} />}
      <Row wrap gap="sm">
        {Object.entries(others).map(
          ([action, act]) =>
            act && (
              <Button
                key={action}
                grow
                variant="quiet"
                icon={ACTION_ICONS[action]}
                label={t(`run.${action}`)}
                onPress={act}
              />
            ),
        )}
      </Row>
    </Column>
  );
}
