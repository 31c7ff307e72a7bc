import CircleSlash from "lucide-react-native/icons/circle-slash";
import { useTranslation } from "react-i18next";

import { useFamilyState } from "../../context/FamilyContext";
import { namesInChange } from "../../domain/namesInChange";
import { useMomentFormat } from "../../hooks/settings/useMomentFormat";
import { describeRefusal } from "../../utils/describeError";
import { Button, Column, ListGroup, ListRow, SectionHeading } from "../ui";

export function RefusedChanges({ refused, onClear }) {
  const { t } = useTranslation("settings", { keyPrefix: "sync" });
  const formatMoment = useMomentFormat();
  const tables = useFamilyState((state) => state.tables);
  return (
    <Column gap="sm">
      <SectionHeading
        title={t("refused")}
        action={<Button variant="text" label={t("clear")} onPress={onClear} />}
      />
      <ListGroup>
        {refused.map((change) => (
          <ListRow
            key={change.id}
            icon={CircleSlash}
            title={describeRefusal(change)}
            subtitle={[...namesInChange(change, tables), formatMoment(change.issuedAt)].join(" · ")}
          />
        ))}
      </ListGroup>
    </Column>
  );
}
