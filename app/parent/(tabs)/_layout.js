import ChartColumn from "lucide-react-native/icons/chart-column";
import CircleCheckBig from "lucide-react-native/icons/circle-check-big";
import Gift from "lucide-react-native/icons/gift";
import Settings from "lucide-react-native/icons/settings";
import Sun from "lucide-react-native/icons/sun";
import { useTranslation } from "react-i18next";

import { FamilyTabs, HandOverButton, Wordmark } from "../../../components/shell";
import { Column, TabBar } from "../../../components/ui";
import { useWaitingCount } from "../../../hooks/useWaitingCount";

const ICONS = {
  index: Sun,
  approvals: CircleCheckBig,
  shop: Gift,
  stats: ChartColumn,
  settings: Settings,
};

export default function ParentTabs() {
  const { t } = useTranslation("shell");
  const tabs = Object.entries(ICONS).map(([name, icon]) => ({
    name,
    icon,
    label: t(`parentTabs.${name}`),
  }));
  return <FamilyTabs tabs={tabs} Bar={ParentBar} />;
}

// The count is read here, so that an approval renders the bar and not the navigator.
function ParentBar({ tabs, ...bar }) {
  const badge = useWaitingCount();
  return (
    <TabBar
      {...bar}
      tabs={tabs.map((tab) => (tab.name === "approvals" ? { ...tab, badge } : tab))}
      header={<Wordmark />}
      footer={({ compact }) => (
        <Column align={compact ? "center" : "stretch"}>
          <HandOverButton compact={compact} />
        </Column>
      )}
    />
  );
}
