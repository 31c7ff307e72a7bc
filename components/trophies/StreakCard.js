import { useTranslation } from "react-i18next";

import { useLayout } from "../../hooks/useLayout";
import { ChunkyCard, Column, Emoji, Grid, Pill, Row, Words } from "../ui";
import { streakSign } from "./streakSign";
import { StreakWeek } from "./StreakWeek";

export function StreakCard({ current, best, toGo, week }) {
  const { t } = useTranslation("trophies");
  const { isLargeText, isNarrow } = useLayout();
  const beginning = t(best > 0 ? "freshStart" : "firstDay");
  return (
    <ChunkyCard>
      <Grid minWidth={300} maxColumns={2}>
        <Row>
          <Emoji emoji={streakSign(current)} size={52} />
          <Column gap="none" grow align="flex-start">
            <Words variant={isLargeText || isNarrow ? "step" : "title"} heading={2}>
              {current > 0 ? t("streak", { count: current }) : beginning}
            </Words>
            <Words variant="strong" tone="muted">
              {toGo ? t("toNext", { count: toGo }) : t("allWon")}
            </Words>
            {best > current && <Pill tone="link" emoji="👑" label={t("best", { count: best })} />}
          </Column>
        </Row>
        <StreakWeek week={week} />
      </Grid>
    </ChunkyCard>
  );
}
