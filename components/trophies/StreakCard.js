import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { ChunkyCard, Column, Emoji, Grid, Pill, Row, Words } from "../ui";
import { streakSign } from "./streakSign";
import { StreakWeek } from "./StreakWeek";

export function StreakCard({ current, best, toGo, week }) {
  const { t } = useTranslation("trophies");
  const { isLargeText, isNarrow, isLargeOnPhone: isStacked } = useLayout();
  const Line = isStacked ? Column : Row;
  const beginning = t(best > 0 ? "freshStart" : "firstDay");
  return (
    <ChunkyCard>
      <Grid minWidth={300} maxColumns={2}>
        <Line align="center">
          <Emoji emoji={streakSign(current)} size={52} />
          <Column
            gap="none"
            grow={!isStacked}
            align={isStacked ? "center" : "flex-start"}
            style={styles.words}
          >
            <Words
              variant={isLargeText || isNarrow ? "step" : "title"}
              heading={2}
              center={isStacked}
            >
              {current > 0 ? t("streak", { count: current }) : beginning}
            </Words>
            <Words variant="strong" tone="muted" center={isStacked}>
              {toGo ? t("toNext", { count: toGo }) : t("allWon")}
            </Words>
            {best > current && <Pill tone="link" emoji="👑" label={t("best", { count: best })} />}
          </Column>
        </Line>
        <StreakWeek week={week} />
      </Grid>
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({ words: { maxWidth: "100%" } });
