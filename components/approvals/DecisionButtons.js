import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { Button, Row } from "../ui";
import { ApproveButton } from "./ApproveButton";

export function DecisionButtons({ title, name, onApprove, onReject }) {
  const { t } = useTranslation("approvals");
  return (
    <Row wrap gap="sm" style={styles.atFoot}>
      <Button
        grow
        variant="quiet"
        label={t("reject")}
        aria-label={t("rejectFor", { title, name })}
        onPress={onReject}
      />
      <ApproveButton
        icon={Check}
        title={title}
        name={name}
        onPress={onApprove}
        style={styles.wider}
      />
    </Row>
  );
}

const styles = StyleSheet.create({ atFoot: { marginTop: "auto" }, wider: { flexGrow: 2 } });
