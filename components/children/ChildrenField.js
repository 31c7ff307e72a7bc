import { useTranslation } from "react-i18next";

import { useAddChild } from "../../hooks/children/useAddChild";
import { useListed } from "../../hooks/useRecords";
import { toggled } from "../../utils/toggled";
import { FieldFrame } from "../fields";
import { Avatar, Chip, Row } from "../ui";

export function ChildrenField({ value, onChange, label, error }) {
  const { t } = useTranslation("today");
  const children = useListed("children");
  const addChild = useAddChild();
  return (
    <FieldFrame label={label} error={error}>
      <Row wrap gap="sm" role="group" aria-label={label}>
        {children.map((child) => (
          <Chip
            key={child.id}
            label={child.name}
            leading={<Avatar child={child} size={34} />}
            selected={value.includes(child.id)}
            onPress={() => onChange(toggled(value, child.id))}
          />
        ))}
        {children.length === 0 && (
          <Chip role="button" label={t("noChildren.action")} onPress={addChild} />
        )}
      </Row>
    </FieldFrame>
  );
}
