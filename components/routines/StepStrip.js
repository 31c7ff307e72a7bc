import { formatList, formatSigned } from "../../utils/format";
import { EmojiTile, Row, Words } from "../ui";

const MOST_SHOWN = 6;

export function StepStrip({ steps }) {
  const shown = steps.length > MOST_SHOWN ? steps.slice(0, MOST_SHOWN - 1) : steps;
  const label = formatList(steps.map((step) => step.label));
  return (
    <Row wrap gap="xs" accessible role="img" aria-label={label}>
      {shown.map((step) => (
        <EmojiTile key={step.id} emoji={step.icon} size={38} />
      ))}
      {shown.length < steps.length && (
        <Words variant="label" tone="muted">
          {formatSigned(steps.length - shown.length)}
        </Words>
      )}
    </Row>
  );
}
