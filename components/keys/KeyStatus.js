import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { sizes } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Column, EmojiTile, Words } from "../ui";

const LOOKS = { ready: { emoji: "🔑", tone: "good" }, locked: { emoji: "🔒", tone: "neutral" } };

export function KeyStatus({ status }) {
  const { t } = useTranslation("diary");
  const { isShort, isLargeText } = useLayout();
  return (
    <Column align="center" gap="sm" aria-live="polite" style={!isLargeText && styles.status}>
      {!isShort && <EmojiTile round size={88} {...LOOKS[status]} />}
      <Words variant="step" heading={2} center>
        {t(`keys.${status}.title`)}
      </Words>
      <Words tone="muted" center>
        {t(`keys.${status}.message`)}
      </Words>
    </Column>
  );
}

const styles = StyleSheet.create({
  status: { alignSelf: "center", width: "100%", maxWidth: sizes.sheet },
});
