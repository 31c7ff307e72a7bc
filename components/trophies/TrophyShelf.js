import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { useLayout } from "../../hooks/useLayout";
import { formatDay } from "../../utils/format";
import { ChunkyCard, Grid, Meter, Words } from "../ui";
import { Rosette } from "./Rosette";

export function TrophyShelf({ shelf }) {
  const { isLandscape, isWide, isShort } = useLayout();
  return (
    <Grid minWidth={130} maxColumns={isLandscape ? 4 : 2}>
      {shelf.map((trophy) => (
        <Trophy key={trophy.threshold} size={isWide && !isShort ? 168 : 104} {...trophy} />
      ))}
    </Grid>
  );
}

function Trophy({ threshold, earnedOn, isOld, toGo, isNext, size }) {
  const { t } = useTranslation("trophies");
  const caption = earnedOn
    ? formatDay(earnedOn, isOld ? "dated" : "long")
    : t("toGo", { count: toGo });
  return (
    <ChunkyCard
      accessible
      role="img"
      aria-label={t(earnedOn ? "earned" : "notYet", { threshold, caption })}
      variant={earnedOn ? "plain" : "dashed"}
      padding="md"
      gap="sm"
      style={styles.trophy}
    >
      <Rosette threshold={threshold} isEarned={Boolean(earnedOn)} size={size} />
      <Words variant="strong" tone="muted" center>
        {caption}
      </Words>
      {isNext && (
        <Meter value={threshold - toGo} max={threshold} track="hairline" style={styles.way} />
      )}
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({
  trophy: { flexGrow: 1, alignItems: "center" },
  way: { width: "70%" },
});
