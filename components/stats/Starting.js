import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { addDays, eachDay, weekdayOf } from "../../domain/days";
import { cellOf } from "../../domain/stats/calendar";
import { useAddChild } from "../../hooks/children/useAddChild";
import { useAddRoutine } from "../../hooks/routines/useAddRoutine";
import { useLayout } from "../../hooks/useLayout";
import { formatNumber, formatWeekday } from "../../utils/format";
import { formatRate } from "../../utils/statsWords";
import { DatedMark } from "../charts";
import { Blank, Card, Column, ListGroup, ListRow, Row, Words } from "../ui";
import { Figures } from "./Figures";
import { Pair } from "./Pair";
import { Panel } from "./Panel";

const AHEAD = { approval: "🪙", trophy: "🏆", week: "📈" };

/** What Stats shows until there is something to count. */
export function Starting({ stage, stats: { view, child, streak }, tools }) {
  const { t } = useTranslation("stats");
  const addChild = useAddChild();
  const addRoutine = useAddRoutine();
  const words = (part) => t(`starting.${stage}.${part}`, { name: child?.name });

  if (stage !== "firstDay") {
    const add = child ? () => addRoutine({ childId: child.id }) : addChild;
    const action = { label: words("action"), icon: Plus, onPress: add };
    const figures = child && [
      { emoji: "✅", value: formatRate(null), label: t("figure.rate") },
      { emoji: "🔥", value: formatNumber(streak.current), label: t("figure.streak") },
    ];
    return (
      <>
        <Blank pose="thinking" title={words("title")} message={words("message")} action={action} />
        {figures && <Figures figures={figures} />}
        {tools}
      </>
    );
  }

  return (
    <>
      <Pair>
        <Card gap="none">
          <Blank pose="cheering" title={words("title")} message={words("message")} />
          <FirstWeek view={view} />
        </Card>
        <Panel gap="none" title={t("starting.ahead")}>
          <ListGroup bare>
            {Object.entries(AHEAD).map(([name, emoji]) => (
              <ListRow
                key={name}
                emoji={emoji}
                title={t(`starting.${name}.when`)}
                subtitle={t(`starting.${name}.what`)}
              />
            ))}
          </ListGroup>
        </Panel>
      </Pair>
      {tools}
    </>
  );
}

function FirstWeek({ view }) {
  const { today } = view;
  const { isLargeText } = useLayout();
  return (
    <Row aria-hidden gap="none">
      {eachDay(today, addDays(today, 6)).map((date) => (
        <Column key={date} grow gap="xs" align="center">
          <Words variant="caption" tone="muted">
            {formatWeekday(weekdayOf(date), "narrow")}
          </Words>
          <DatedMark
            cell={date === today ? cellOf(view.dayAt(date)) : { date, mark: "blank" }}
            size={36}
            isLargeText={isLargeText}
          />
        </Column>
      ))}
    </Row>
  );
}
