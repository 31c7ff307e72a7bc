import { useRef } from "react";
import { useTranslation } from "react-i18next";

import { ChildChips } from "../../../components/history";
import { ChildReport, SpanTabs, Starting, StatsTools } from "../../../components/stats";
import { Page } from "../../../components/ui";
import { useChildStats } from "../../../hooks/stats/useChildStats";
import { useLayout } from "../../../hooks/useLayout";

// The window that the title, the rail and every control need to share one line.
const TOOLBAR_WIDTH = 960;
const CHIP_WIDTH = 50;

export default function StatsScreen() {
  const { t } = useTranslation("stats");
  const { choice, stats, stage } = useChildStats();
  const { width, fontScale } = useLayout();
  const scrollRef = useRef(null);

  const hasToolbar = width / fontScale >= TOOLBAR_WIDTH + CHIP_WIDTH * choice.everyone.length;
  const tabs = stage === "underWay" && <SpanTabs stats={stats} />;
  const tools = choice.child && <StatsTools childId={choice.child.id} />;
  const actions = choice.child && (
    <>
      <ChildChips choice={choice} />
      {hasToolbar && tabs}
      {hasToolbar && tools}
    </>
  );

  return (
    <Page inTabs wide gap="md" title={t("title")} actions={actions} scrollRef={scrollRef}>
      {!hasToolbar && tabs}
      {stage === "underWay" ? (
        <ChildReport stats={stats} tools={!hasToolbar && tools} scrollRef={scrollRef} />
      ) : (
        <Starting stage={stage} stats={stats} tools={!hasToolbar && tools} />
      )}
    </Page>
  );
}
