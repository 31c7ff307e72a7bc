import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { NotFound } from "../../../../components/shell";
import { RoutineReport, SpanTabs } from "../../../../components/stats";
import { Banner, EmojiTile, Page, RoundButton } from "../../../../components/ui";
import { useRoutineStats } from "../../../../hooks/stats/useRoutineStats";
import { goBack } from "../../../../services/navigation";

export default function RoutineStatsScreen() {
  const { t } = useTranslation("stats");
  const stats = useRoutineStats();
  if (!stats) return <NotFound />;

  const { routine, child } = stats;
  const edit = () => router.push(`/parent/routines/${routine.id}`);
  return (
    <Page
      wide
      gap="md"
      eyebrow={child.name}
      title={routine.title}
      leading={<EmojiTile emoji={routine.icon} size={44} />}
      onBack={() => goBack("/parent/stats")}
      actions={
        !routine.archivedAt && (
          <RoundButton icon={Pencil} tone="neutral" label={t("routines.edit")} onPress={edit} />
        )
      }
    >
      {!routine.active && (
        <Banner
          tone="neutral"
          message={t(routine.archivedAt ? "routines.wasDeleted" : "routines.isPaused")}
        />
      )}
      <SpanTabs kind={stats.span.kind} onChange={stats.setKind} />
      <RoutineReport stats={stats} />
    </Page>
  );
}
