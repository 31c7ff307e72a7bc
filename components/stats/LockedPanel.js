import { useTranslation } from "react-i18next";

import { FREE_STATS_DAYS } from "../../domain/plan";
import { nameSpan } from "../../utils/statsWords";
import { unlockHistory } from "../history";
import { Blank } from "../ui";
import { Panel } from "./Panel";
import { SpanArrows } from "./SpanArrows";

/** Stands in for the figures of a span that the free plan hides entirely. */
export function LockedPanel({ stats: { view, span, moveTo } }) {
  const { t } = useTranslation("stats");
  return (
    <Panel
      testID="rate"
      title={nameSpan(span, view.today)}
      action={<SpanArrows {...{ view, span, moveTo }} />}
    >
      <Blank
        compact
        level={3}
        pose="sleeping"
        title={t("locked.spanTitle")}
        message={t("locked.message", { count: FREE_STATS_DAYS })}
        action={{ label: t("locked.action"), onPress: unlockHistory }}
      />
    </Panel>
  );
}
