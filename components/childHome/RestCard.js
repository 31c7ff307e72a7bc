import { useTranslation } from "react-i18next";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatRelativeDay, formatTime } from "../../utils/format";
import { Wren } from "../art";
import { ChunkyCard, Column, Emoji, Row, Words } from "../ui";

const POSES = { allDone: "cheering", dayOff: "holiday", free: "sleeping" };

/** A day with nothing left to do, and what comes after it. */
export function RestCard({ mood, next, today }) {
  const { t } = useTranslation("child");
  const styles = useStyles();
  const { height, isRoomy, isLargeText } = useLayout();
  return (
    <ChunkyCard padding="md" gap="none" style={styles.card}>
      <Column align="center" justify="center" gap="sm" style={styles.scene}>
        <Wren pose={POSES[mood]} size={height / (isRoomy ? 3.6 : 5)} />
        <Words variant={isRoomy && !isLargeText ? "display" : "title"} heading={2} center>
          {t(`rest.${mood}.title`)}
        </Words>
        <Words variant="lead" tone="muted" center>
          {t(`rest.${mood}.message`)}
        </Words>
      </Column>
      {next && (
        <Row justify="center" style={styles.next}>
          <Emoji emoji={next.routine.icon} size={40} />
          <Column gap="none" style={styles.words}>
            <Words variant="childLabel">{t("rest.next", { title: next.routine.title })}</Words>
            <Words variant="strong" tone="muted">
              {t("rest.when", {
                day: formatRelativeDay(next.date, today),
                time: formatTime(next.routine.startTime),
              })}
            </Words>
          </Column>
        </Row>
      )}
    </ChunkyCard>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1 },
  scene: { flexGrow: 1, padding: space.md },
  next: { padding: space.md, borderRadius: radius.xl, backgroundColor: colors.sunken },
  words: { flexShrink: 1 },
}));
