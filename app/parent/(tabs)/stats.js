import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";

import { ChildChips } from "../../../components/history";
import {
  ChildReport,
  ExportSheet,
  SpanTabs,
  Starting,
  StatsTools,
} from "../../../components/stats";
import { Page } from "../../../components/ui";
import { useChildStats } from "../../../hooks/stats/useChildStats";
import { useHeaderRoom } from "../../../hooks/stats/useHeaderRoom";

export default function StatsScreen() {
  const { t } = useTranslation("stats");
  const { choice, stats, stage } = useChildStats();
  const header = useHeaderRoom(choice.everyone.length);
  const scrollRef = useRef(null);
  // Kept here, since turning a tablet moves the tools and would close a sheet of theirs.
  const [isExporting, setExporting] = useState(false);

  const { child } = choice;
  const chips = child && <ChildChips choice={choice} />;
  const tabs = stage === "underWay" && <SpanTabs kind={stats.span.kind} onChange={stats.setKind} />;
  const tools = child && <StatsTools childId={child.id} setExporting={setExporting} />;
  const toolsBelow = !header.fitsTools && tools;
  const toolbar = (
    <>
      {tabs}
      {header.fitsTools && tools}
    </>
  );

  return (
    <Page
      inTabs
      wide
      gap="md"
      title={t("title")}
      afterTitle={header.fitsTabs && chips}
      actions={header.fitsTabs ? toolbar : chips}
      scrollRef={scrollRef}
    >
      {!header.fitsTabs && tabs}
      {stage === "underWay" ? (
        <ChildReport stats={stats} tools={toolsBelow} scrollRef={scrollRef} />
      ) : (
        <Starting stage={stage} stats={stats} tools={toolsBelow} />
      )}
      {isExporting && <ExportSheet onClose={() => setExporting(false)} />}
    </Page>
  );
}
