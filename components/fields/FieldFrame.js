import CircleAlert from "lucide-react-native/icons/circle-alert";

import { Column, Icon, Row, Words } from "../ui";

export function FieldFrame({ label, hideLabel, hint, error, aside, grow, children }) {
  return (
    <Column gap="xs" grow={grow}>
      {label && !hideLabel ? (
        <Words variant="label" tone="muted">
          {label}
        </Words>
      ) : null}
      {children}
      {error || hint || aside ? (
        <Row gap="xs" justify="flex-end">
          {error ? <Icon icon={CircleAlert} size={15} tone="danger" /> : null}
          {error ? (
            <Words role="alert" variant="label" tone="danger" grow>
              {error}
            </Words>
          ) : null}
          {hint && !error ? (
            <Words variant="note" tone="muted" grow>
              {hint}
            </Words>
          ) : null}
          {aside}
        </Row>
      ) : null}
    </Column>
  );
}
