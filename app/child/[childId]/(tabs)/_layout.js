import { useTranslation } from "react-i18next";

import { FamilyTabs } from "../../../../components/shell";

const PICTURES = { index: "☀️", shop: "🎁", puzzles: "🧩", trophies: "🏆", diary: "📖" };

export default function ChildTabs() {
  const { t } = useTranslation("shell");
  const tabs = Object.entries(PICTURES).map(([key, emoji]) => ({
    key,
    emoji,
    label: t(`childTabs.${key}`),
  }));
  return <FamilyTabs tabs={tabs} />;
}
