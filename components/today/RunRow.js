import { memo } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { isHandedIn, stepsLeft } from "../../domain/runs";
import { useRunActions } from "../../hooks/approvals/useRunActions";
import { useRunWords } from "../../hooks/today/useRunWords";
import { useLayout } from "../../hooks/useLayout";
import { ApproveButton } from "../approvals";
import { StepStrip } from "../routines";
import { DoubleTapGuard, ListRow } from "../ui";
import { RunStatus } from "./RunStatus";

export const RunRow = memo(function RunRow({ name, onOpen, ...item }) {
  const { t } = useTranslation("today");
  const { id, routine, run, status } = item;
  const { title, icon } = routine;
  const { when, state } = useRunWords(item);
  const { isRoomy } = useLayout();
  return (
    <>
      <ListRow
        emoji={icon}
        title={title}
        subtitle={when}
        label={t("run.spoken", { title, when, state })}
        onPress={() => onOpen(id)}
        {...(status === "submitted"
          ? { action: <ApproveRun run={run} title={title} name={name} /> }
          : { trailing: <RunStatus item={item} label={state} /> })}
      />
      {isRoomy && (
        <StepStrip
          steps={routine.steps}
          left={isHandedIn(run) ? [] : stepsLeft(routine, run)}
          style={styles.underTitle}
        />
      )}
      {status === "approved" && <DoubleTapGuard />}
    </>
  );
});

function ApproveRun({ run, ...names }) {
  const { approve } = useRunActions();
  return <ApproveButton {...names} onPress={() => approve(run)} />;
}

const styles = StyleSheet.create({
  underTitle: { paddingStart: space.huge, paddingBottom: space.lg },
});
