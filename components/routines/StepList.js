import { Column, Emoji, Row, Words } from "../ui";

export function StepList({ steps, markOf }) {
  return (
    <Column role="list">
      {steps.map((step) => (
        <Row key={step.id} role="listitem">
          <Emoji emoji={step.icon} size={28} />
          <Words grow>{step.label}</Words>
          {markOf?.(step)}
        </Row>
      ))}
    </Column>
  );
}
