import { useTranslation } from "react-i18next";

import { byRoutine } from "../../domain/stats/routines";
import { describeRate, formatRate, nameSpan } from "../../utils/statsWords";
import { Words } from "../ui";
import { openRoutineStats } from "./links";
import { Panel } from "./Panel";
import { ShareRow } from "./ShareRow";

export function RoutinesPanel({ stats }) {
  const { t } = useTranslation("stats");
  const { view, span, overview } = stats;
  const routines = byRoutine(view.daysIn(span));

  return (
    <Panel
      testID="routines"
      title={t("routines.title")}
      note={nameSpan(overview.total, view.today)}
    >
      {routines.length === 0 && <Words tone="muted">{t("routines.none")}</Words>}
      {routines.map((figures) => {
        const { routine, done, counted, percent } = figures;
        const title = routine.archivedAt
          ? t("routines.deleted", { title: routine.title })
          : routine.title;
        return (
          <ShareRow
            key={routine.id}
            emoji={routine.icon}
            title={title}
            detail={counted > 0 && t("outOf", { done, counted })}
            figure={formatRate(percent)}
            share={percent / 100}
            label={t("reading", { name: title, value: describeRate(figures) })}
            onPress={() => openRoutineStats(routine, stats)}
          />
        );
      })}
    </Panel>
  );
}
