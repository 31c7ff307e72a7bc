import { useTranslation } from "react-i18next";

import { FamilyTabs } from "../../../../components/shell";

const PICTURES = { index: "☀️", shop: "🎁", puzzles: "🧩", trophies: "🏆", diary: "📖" };

export default function ChildTabs() {
  const { t } = useTranslation("shell");
  const tabs = Object.entries(PICTURES).map(([name, emoji]) => ({
    name,
    emoji,
    label: t(`childTabs.${name}`),
  }));
  return <FamilyTabs tabs={tabs} />;
}
