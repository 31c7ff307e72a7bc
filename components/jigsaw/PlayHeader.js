import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { BackButton, SwitchAvatar } from "../child";
import { OfflineChip } from "../shell";
import { Row, Words } from "../ui";

/** Always one row, so that losing the connection never moves the board under a child's hand. */
export function PlayHeader({ title, onBack, children }) {
  const { t } = useTranslation();
  const { isRoomy, isLargeText } = useLayout();
  const [usual, enlarged] = isRoomy ? ["title", "childLabel"] : ["step", "label"];
  const iconOnly = { label: "", spoken: t("offline"), style: styles.iconOnly };

  return (
    <Row gap="sm">
      <BackButton onPress={onBack} />
      <SwitchAvatar />
      <Words variant={isLargeText ? enlarged : usual} heading={1} numberOfLines={2} grow>
        {title}
      </Words>
      <OfflineChip tone="veil" {...(!isRoomy && iconOnly)} />
      {children}
    </Row>
  );
}

const styles = StyleSheet.create({ iconOnly: { gap: 0 } });
