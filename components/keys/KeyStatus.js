import { useTranslation } from "react-i18next";

import { Column, EmojiTile, Words } from "../ui";

const LOOKS = { ready: { emoji: "🔑", tone: "good" }, locked: { emoji: "🔒", tone: "neutral" } };

export function KeyStatus({ status }) {
  const { t } = useTranslation("diary");
  return (
    <Column align="center" gap="sm" aria-live="polite">
      <EmojiTile round size={88} {...LOOKS[status]} />
      <Words variant="step" heading={2} center>
        {t(`keys.${status}.title`)}
      </Words>
      <Words tone="muted" center>
        {t(`keys.${status}.message`)}
      </Words>
    </Column>
  );
}
