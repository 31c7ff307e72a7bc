import { useKeepAwake } from "expo-keep-awake";
import List from "lucide-react-native/icons/list";
import Maximize2 from "lucide-react-native/icons/maximize-2";
import { useDeferredValue } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { stepsLeft } from "../../domain/runs";
import { useSteps } from "../../hooks/checklist/useSteps";
import { useLayout } from "../../hooks/useLayout";
import { BackButton, ChildBackdrop, SwitchAvatar } from "../child";
import { Column, Emoji, RoundButton, Row, Words } from "../ui";
import { ProgressPath } from "./ProgressPath";
import { useBandTitleSize } from "./useBandTitleSize";

/** The frame that both modes share. The screen stays awake while it shows. */
export function StepsPage({ checklist, children }) {
  useKeepAwake("checklist", { suppressDeactivateWarnings: true });
  return <ChildBackdrop header={<Header checklist={checklist} />}>{children}</ChildBackdrop>;
}

function Header({ checklist }) {
  const { t } = useTranslation("checklist");
  const { isShort } = useLayout();
  const { routine, child } = checklist;
  const titleSize = useBandTitleSize(routine.title);

  const back = <BackButton onPress={checklist.leave} />;
  const title = titleSize ? (
    <Words variant={titleSize} heading={1} center style={isShort && styles.besidePath}>
      {routine.title}
    </Words>
  ) : (
    <Emoji emoji={routine.icon} size={48} />
  );
  const mode = (
    <RoundButton
      size="child"
      icon={child.oneStepMode ? List : Maximize2}
      label={t(child.oneStepMode ? "showList" : "showOneStep")}
      onPress={checklist.switchMode}
    />
  );
  const avatar = <SwitchAvatar size={48} />;
  const path = <Progress checklist={checklist} />;

  return isShort ? (
    <Row>
      {back}
      {avatar}
      {title}
      {path}
      {mode}
    </Row>
  ) : (
    <Column gap="xs">
      <Row justify="space-between">
        {back}
        {title}
        {mode}
      </Row>
      <Row>
        {avatar}
        {path}
      </Row>
    </Column>
  );
}

function Progress({ checklist }) {
  const { routine } = checklist;
  const total = routine.steps.length;
  const left = useSteps(checklist, (_, run) => stepsLeft(routine, run).length);
  const coinValue = useSteps(checklist, (_, run) => run?.coinValue ?? routine.coinValue);
  // The tick paints first, and the wren follows.
  const done = useDeferredValue(total - left);
  return <ProgressPath done={done} total={total} coinValue={coinValue} />;
}

const styles = StyleSheet.create({ besidePath: { maxWidth: "35%", marginEnd: space.lg } });
