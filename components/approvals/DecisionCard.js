import { StyleSheet } from "react-native";

import { Card, ListRow } from "../ui";
import { DecisionButtons } from "./DecisionButtons";

export function DecisionCard({ title, name, onApprove, onReject, children, ...header }) {
  return (
    <Card testID="decision" style={styles.card}>
      <ListRow large title={title} style={styles.header} {...header} />
      {children}
      <DecisionButtons {...{ title, name, onApprove, onReject }} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  header: { minHeight: 0, paddingVertical: 0 },
});
