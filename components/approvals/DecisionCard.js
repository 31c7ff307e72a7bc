import { StyleSheet } from "react-native";

import { Card, ListRow } from "../ui";
import { DecisionButtons } from "./DecisionButtons";

export function DecisionCard({ title, name, onApprove, onReject, children, ...header }) {
  return (
    <Card testID="decision" style={styles.card}>
      <ListRow large flush title={title} {...header} />
      {children}
      <DecisionButtons {...{ title, name, onApprove, onReject }} />
    </Card>
  );
}

const styles = StyleSheet.create({ card: { flexGrow: 1 } });
