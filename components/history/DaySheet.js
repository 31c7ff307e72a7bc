import Check from "lucide-react-native/icons/check";
import ChevronLeft from "lucide-react-native/icons/chevron-left";
import ChevronRight from "lucide-react-native/icons/chevron-right";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { space } from "../../design";
import { addDays } from "../../domain/days";
import { useDayDetail } from "../../hooks/stats/useDayDetail";
import { useLayout } from "../../hooks/useLayout";
import { describeCell } from "../../utils/statsWords";
import { DayMark } from "../charts";
import { Button, ListGroup, RoundButton, Row, Sheet, Words } from "../ui";
import { LineRow } from "./LineRow";

/** One day in full. `onChange` gets the day to move to, or null to close. */
export function DaySheet({ view, date, onChange }) {
  const day = view.dayAt(date);
  return day ? <OpenDay {...{ view, day, onChange }} /> : null;
}

function OpenDay({ view, day, onChange }) {
  const { t } = useTranslation("stats");
  const { cell, lines, action } = useDayDetail(view, day);
  const { name, state } = describeCell(cell, view.today);

  function arrow(icon, direction, date) {
    return (
      <RoundButton
        repeatable
        tone="neutral"
        icon={icon}
        label={t(`span.${direction}.day`)}
        disabled={!view.dayAt(date)}
        onPress={() => onChange(date)}
      />
    );
  }

  // In the footer, the arrows stay under the thumb however tall each day is.
  const footer = (
    <Row gap="sm" justify="space-between">
      {arrow(ChevronLeft, "previous", addDays(day.date, -1))}
      {action && (
        <Button grow variant="quiet" label={t(`day.${action.name}`)} onPress={action.run} />
      )}
      {arrow(ChevronRight, "next", addDays(day.date, 1))}
    </Row>
  );

  return (
    <Sheet title={name} onClose={() => onChange(null)} footer={footer}>
      <Row>
        <View aria-hidden>
          <DayMark mark={cell.mark} share={cell.share} size={28} />
        </View>
        <Words variant="strong" grow>
          {state}
        </Words>
      </Row>
      <ListGroup bare>
        {lines.map((line) => (
          <DayLine key={line.id} line={line} date={day.date} />
        ))}
      </ListGroup>
    </Sheet>
  );
}

function DayLine({ line, date }) {
  const { t } = useTranslation("stats");
  const { fontScale } = useLayout();
  const { action, title } = line;
  return (
    <Row wrap gap="sm" justify="flex-end" style={styles.line}>
      <View style={[styles.words, { flexBasis: 190 * fontScale }]}>
        <LineRow line={line} date={date} />
      </View>
      {action && (
        <Button
          variant={action.name === "approve" ? "primary" : "soft"}
          icon={action.name === "approve" ? Check : null}
          label={t(`day.${action.name}`)}
          aria-label={t("reading", { name: t(`day.${action.name}`), value: title })}
          onPress={action.run}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  line: { paddingVertical: space.md },
  words: { flexGrow: 1, flexShrink: 1 },
});
