import { Card, Column, Icon, Row, Words } from "../ui";

export function KeyCard({ icon, title, message, badge, children }) {
  return (
    <Card>
      <Column gap="xs">
        <Row wrap gap="sm" justify="space-between">
          <Row wrap gap="sm">
            <Icon icon={icon} size={22} tone="accent" />
            <Words variant="section" heading={3}>
              {title}
            </Words>
          </Row>
          {badge}
        </Row>
        <Words tone="muted">{message}</Words>
      </Column>
      {children}
    </Card>
  );
}
