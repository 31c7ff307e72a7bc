import { useTranslation } from "react-i18next";

import { Banner, Column, ListGroup, ListRow, SectionHeading } from "../ui";

const SECTIONS = {
  kept: { contact: "💌", content: "📋", purchases: "👑", identifiers: "📱" },
  encrypted: { sealed: "🔒", open: "🔓", device: "🔑" },
  shared: { alerts: "🔔", vendors: "🤝", crashes: "🩹" },
  yours: { export: "📈", erase: "🗑️" },
};

export function PrivacyFacts() {
  const { t } = useTranslation("account", { keyPrefix: "privacy" });
  return (
    <>
      <Banner tone="good" emoji="🏠" title={t("promise")} message={t("children")} />
      {Object.entries(SECTIONS).map(([section, facts]) => (
        <Column key={section} gap="sm">
          <SectionHeading title={t(`sections.${section}`)} />
          <ListGroup>
            {Object.entries(facts).map(([fact, emoji]) => (
              <ListRow
                key={fact}
                emoji={emoji}
                title={t(`facts.${fact}.title`)}
                subtitle={t(`facts.${fact}.text`)}
              />
            ))}
          </ListGroup>
        </Column>
      ))}
    </>
  );
}
