import { StyleSheet } from "react-native";

import { Row, Words } from "../ui";

/** `keys` are { label, picture }. What it explains is already spoken in full. */
export function Legend({ keys }) {
  return (
    <Row wrap aria-hidden gap="xs" justify="center">
      {keys.map(({ label, picture }) => (
        <Row key={label} gap="xs" style={styles.key}>
          {picture}
          <Words variant="note" tone="muted">
            {label}
          </Words>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  key: { marginHorizontal: 2 },
});
