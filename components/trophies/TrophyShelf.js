import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatDay } from "../../utils/format";
import { ChunkyCard, Column, Grid, Meter, Words } from "../ui";
import { Rosette } from "./Rosette";

const SIDEWAYS_FROM = 1000;
const SHAPES = {
  small: { columns: 2, rosette: 104, words: "strong" },
  inLine: { columns: 4, rosette: 104, words: "strong" },
  tall: { columns: 2, rosette: 216, words: "step" },
  sideways: { columns: 2, rosette: 176, words: "step" },
};

/** On a tablet the shelf takes all the height that is left. */
export function TrophyShelf({ shelf }) {
  const layout = useLayout();
  const shape = shapeFor(layout);
  return (
    <Grid
      minWidth={130}
      maxColumns={SHAPES[shape].columns}
      style={layout.isRoomy && styles.filling}
    >
      {shelf.map((trophy) => (
        <Trophy key={trophy.threshold} shape={shape} {...trophy} />
      ))}
    </Grid>
  );
}

function shapeFor({ width, fontScale, isRoomy, isLandscape, isLargeText }) {
  if (isRoomy) return isLandscape && width >= SIDEWAYS_FROM * fontScale ? "sideways" : "tall";
  return isLandscape && !isLargeText ? "inLine" : "small";
}

function Trophy({ shape, threshold, earnedOn, isOld, toGo, isNext }) {
  const { t } = useTranslation("trophies");
  const { rosette, words } = SHAPES[shape];
  const isSideways = shape === "sideways";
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
      gap={isSideways ? "lg" : "sm"}
      style={[styles.trophy, styles[shape]]}
    >
      <Rosette threshold={threshold} isEarned={Boolean(earnedOn)} size={rosette} />
      <Column gap="sm" align="center" grow={isSideways} style={!isSideways && styles.caption}>
        <Words variant={words} tone="muted" center>
          {caption}
        </Words>
        {isNext && (
          <Meter
            value={threshold - toGo}
            max={threshold}
            track="hairline"
            style={[styles.way, shape === "tall" && styles.hanging]}
          />
        )}
      </Column>
    </ChunkyCard>
  );
}

const styles = StyleSheet.create({
  filling: { flexGrow: 1, alignContent: "stretch" },
  trophy: { flexGrow: 1, alignItems: "center" },
  tall: { justifyContent: "center", paddingVertical: space.xxl },
  sideways: { flexDirection: "row", paddingHorizontal: space.xxl },
  caption: { alignSelf: "stretch" },
  way: { width: "70%" },
  // Takes no height, so centred rosettes stay level with each other.
  hanging: { marginBottom: -space.lg },
});
