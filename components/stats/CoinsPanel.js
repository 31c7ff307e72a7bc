import { useTranslation } from "react-i18next";

import { spendingOf } from "../../domain/stats/spending";
import { formatNumber, formatSigned } from "../../utils/format";
import { labelPart, nameSpan, readPart } from "../../utils/statsWords";
import { BarChart, Legend } from "../charts";
import { unlockHistory } from "../history";
import { Button, Meter, Words } from "../ui";
import { openHistory } from "./links";
import { Panel } from "./Panel";
import { ShareRow } from "./ShareRow";

const TONES = { up: "gold", chosen: "gold", down: "outline" };
const MOST_ITEMS = 4;
const SWATCH = { width: 14 };

export function CoinsPanel({ stats: { view, span, overview } }) {
  const { t } = useTranslation("stats");
  const { total, parts } = overview;
  const name = nameSpan(total, view.today);
  const items = spendingOf(view.daysIn(span));
  const describe = ({ earned, spent }) => t("coinChart.value", { earned, spent });

  const columns = parts.map((part) => ({
    label: labelPart(part, span),
    up: part.hasDays ? part.earned : null,
    down: part.spent,
    upCaption: part.hasDays ? formatNumber(part.earned) : null,
    downCaption: formatNumber(part.spent),
    isLocked: part.isLocked,
    read: () => readPart(part, { span, view }, describe),
  }));
  const key = (label, tone) => ({
    label,
    picture: tone && <Meter value={1} tone={tone} style={SWATCH} />,
  });
  const keys = [
    key(t("coinChart.earned", total), TONES.up),
    key(t("coinChart.spent", total), TONES.down),
  ];
  if (total.adjusted !== 0)
    keys.push(key(t("coinChart.adjusted", { amount: formatSigned(total.adjusted) })));

  return (
    <Panel testID="coins" title={t("coinChart.title")} note={name}>
      <Legend keys={keys} />
      <BarChart
        key={`${span.kind} ${span.from}`}
        columns={columns}
        summary={t("coinChart.summary", { name, value: describe(total) })}
        tones={TONES}
        height={112}
        onUnlock={unlockHistory}
      />
      {items.length > 0 && (
        <Words variant="strong" heading={3}>
          {t("coinChart.spentOn")}
        </Words>
      )}
      {items.slice(0, MOST_ITEMS).map((item) => (
        <ShareRow
          key={item.key}
          emoji={item.emoji}
          title={item.kind === "puzzle" ? t("coinChart.puzzles") : item.title}
          detail={t("times", { count: item.times })}
          figure={formatNumber(item.coins)}
          share={item.coins / total.spent}
          tone={TONES.down}
        />
      ))}
      {items.length > MOST_ITEMS && (
        <Button
          variant="text"
          label={t("coinChart.more", { count: items.length - MOST_ITEMS })}
          onPress={() => openHistory(view.childId, "out")}
        />
      )}
    </Panel>
  );
}
