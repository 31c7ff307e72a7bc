import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useFamilyState } from "../../context/FamilyContext";
import { space } from "../../design";
import { namesInChange } from "../../domain/namesInChange";
import { useMoments } from "../../hooks/useMoments";
import { describeRefusal } from "../../utils/describeError";
import { Button, Column, ListGroup, SectionHeading, Words } from "../ui";

export function RefusedChanges({ refused, onClear }) {
  const { t } = useTranslation("settings", { keyPrefix: "sync" });
  return (
    <Column gap="sm">
      <SectionHeading
        title={t("refused")}
        action={<Button variant="text" label={t("clear")} onPress={onClear} />}
      />
      <ListGroup>
        {refused.map((change) => (
          <RefusedChange key={change.id} change={change} />
        ))}
      </ListGroup>
    </Column>
  );
}

function RefusedChange({ change }) {
  const { moment } = useMoments();
  const about = useFamilyState(({ tables }) => namesInChange(change, tables).join(" · "));
  return (
    <Column gap="xs" style={styles.change}>
      {about ? <Words variant="strong">{about}</Words> : null}
      <Words>{describeRefusal(change)}</Words>
      <Words variant="note" tone="muted">
        {moment(change.issuedAt, { inSentence: false })}
      </Words>
    </Column>
  );
}

const styles = StyleSheet.create({ change: { paddingVertical: space.md } });
