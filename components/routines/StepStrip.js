import { StyleSheet } from "react-native";

import { formatList, formatSigned } from "../../utils/format";
import { EmojiTile, Row, Words } from "../ui";

const MOST_SHOWN = 6;

/** With `left`, the steps that are still to do are faded. */
export function StepStrip({ steps, left, style }) {
  const shown = steps.length > MOST_SHOWN ? steps.slice(0, MOST_SHOWN - 1) : steps;
  const label = formatList(steps.map((step) => step.label));
  return (
    <Row wrap gap="xs" accessible role="img" aria-label={label} style={style}>
      {shown.map((step) => (
        <EmojiTile
          key={step.id}
          emoji={step.icon}
          size={38}
          tone={left && !left.includes(step) ? "good" : "neutral"}
          style={left?.includes(step) && styles.toDo}
        />
      ))}
      {shown.length < steps.length && (
        <Words variant="label" tone="muted">
          {formatSigned(steps.length - shown.length)}
        </Words>
      )}
    </Row>
  );
}

const styles = StyleSheet.create({ toDo: { opacity: 0.5 } });
