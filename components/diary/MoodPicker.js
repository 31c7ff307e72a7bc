import { useTranslation } from "react-i18next";

import { EVERY_MOOD, MOODS } from "../../constants/diary";
import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Emoji, Grid, Touchable, Words } from "../ui";

/** A choice among moods, or plain buttons when it is given no `value` to show. */
export function MoodPicker({ moods = EVERY_MOOD, value, onChange }) {
  const { t } = useTranslation("diary");
  const styles = useStyles();
  const { isRoomy } = useLayout();
  const isChoice = value !== undefined;
  return (
    <Grid
      minWidth={48}
      maxColumns={5}
      gap="none"
      role={isChoice ? "radiogroup" : "group"}
      aria-label={t("diary.feeling")}
    >
      {moods.map((mood) => {
        const isChosen = mood === value;
        return (
          <Touchable
            key={mood}
            {...(isChoice && { role: "radio", "aria-checked": isChosen })}
            onPress={() => onChange(isChosen ? null : mood)}
            style={[styles.mood, isChosen && styles.chosen]}
          >
            <Emoji emoji={MOODS[mood]} size={isRoomy ? 64 : 46} />
            <Words variant="caption" tone={isChosen ? "text" : "muted"} center>
              {t(`moods.${mood}`)}
            </Words>
          </Touchable>
        );
      })}
    </Grid>
  );
}

const useStyles = themedStyles((colors) => ({
  mood: {
    alignItems: "center",
    gap: 2,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    borderWidth: 2,
    borderColor: "transparent",
  },
  chosen: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
}));
