import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatDay } from "../../utils/format";
import { ChunkyCard, Grid, Meter, Words } from "../ui";
import { Rosette } from "./Rosette";

export function TrophyShelf({ shelf }) {
  const { isLandscape } = useLayout();
  return (
    <Grid minWidth={130} maxColumns={isLandscape ? 4 : 2}>
      {shelf.map((trophy) => (
        <Trophy key={trophy.threshold} {...trophy} />
      ))}
    </Grid>
  );
}

function Trophy({ threshold, earnedOn, isOld, toGo, isNext }) {
  const { t } = useTranslation("trophies");
  const { isRoomy, isLandscape } = useLayout();
  const tabletSize = isLandscape ? 160 : 216;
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
      style={[styles.trophy, isRoomy && styles.tall]}
    >
      <Rosette
        threshold={threshold}
        isEarned={Boolean(earnedOn)}
        size={isRoomy ? tabletSize : 104}
      />
      <Words variant={isRoomy ? "childLabel" : "strong"} tone="muted" center>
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
  tall: { paddingVertical: space.giant },
  way: { width: "70%" },
});
