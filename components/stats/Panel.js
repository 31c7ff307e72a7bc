import { Children } from "react";
import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Card, Row, Words } from "../ui";

const NARROWEST_TITLE = 100;

/** A titled card. `note` says which days it covers, and `action` sits at the end of the title's line. */
export function Panel({ title, note, action, children, ...rest }) {
  const flexBasis = NARROWEST_TITLE * useLayout().fontScale;
  return (
    <Card style={styles.stretch} {...rest}>
      <Row wrap justify="flex-end">
        <Row wrap gap="none" align="baseline" style={[styles.stretch, { flexBasis }]}>
          <Words variant="section" heading={2} style={styles.title}>
            {title}
          </Words>
          {note ? (
            <Words variant="note" tone="muted">
              {note}
            </Words>
          ) : null}
        </Row>
        {action}
      </Row>
      {children}
    </Card>
  );
}

/** Two panels side by side where each can have `minWidth`, and else one above the other. */
export function Pair({ minWidth = 270, children }) {
  const flexBasis = minWidth * useLayout().fontScale;
  return (
    <Row wrap align="stretch">
      {Children.map(children, (panel) => (
        <View style={[styles.half, { flexBasis }]}>{panel}</View>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  stretch: { flexGrow: 1 },
  title: { marginEnd: space.sm },
  half: { flexGrow: 1, flexShrink: 1, gap: space.md },
});
