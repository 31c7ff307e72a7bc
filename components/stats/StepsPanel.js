import { useTranslation } from "react-i18next";

import { nameSpan } from "../../utils/statsWords";
import { Words } from "../ui";
import { Panel } from "./Panel";
import { ShareRow } from "./ShareRow";

const MOST_STEPS = 4;

export function StepsPanel({ stats: { view, overview, stepsLeft } }) {
  const { t } = useTranslation("stats");
  const { unfinished, steps } = stepsLeft;
  return (
    <Panel testID="steps" title={t("steps.title")} note={nameSpan(overview.total, view.today)}>
      <Words tone="muted">{t("steps.unfinished", { count: unfinished })}</Words>
      {steps.slice(0, MOST_STEPS).map(({ step, times }) => (
        <ShareRow
          key={step.id}
          emoji={step.icon}
          title={step.label}
          figure={t("outOf", { done: times, counted: unfinished })}
          share={times / unfinished}
          tone="outline"
        />
      ))}
    </Panel>
  );
}
