import { useTranslation } from "react-i18next";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { LIMITS, PIECE_COUNTS } from "../../domain/limits";
import { Field, FieldFrame, TextField } from "../fields";
import { PriceField } from "../shop";
import { Card, Row, Touchable, Words } from "../ui";

export function PuzzleFields({ control, isCutFixed }) {
  const { t } = useTranslation("puzzles");
  return (
    <Card gap="lg">
      <Field
        control={control}
        name="pieces"
        as={PieceCountField}
        label={t("editor.pieces")}
        hint={isCutFixed && t("errors:reason.pieces_fixed")}
        disabled={isCutFixed}
      />
      <Field control={control} name="price" as={PriceField} />
      <Field
        control={control}
        name="title"
        as={TextField}
        limit={LIMITS.title}
        label={t("editor.title")}
        hint={t("editor.titleHint")}
      />
    </Card>
  );
}

function PieceCountField({ value, onChange, label, hint, disabled }) {
  const { t } = useTranslation("puzzles");
  const styles = useStyles();
  return (
    <FieldFrame label={label} hint={hint}>
      <Row gap="sm" align="stretch" role="radiogroup" aria-label={label}>
        {PIECE_COUNTS.map((count) => {
          const isChosen = count === value;
          const ages = t(`editor.ages.${count}`);
          return (
            <Touchable
              key={count}
              repeatable
              role="radio"
              aria-checked={isChosen}
              label={`${t("pieces", { count })}, ${ages}`}
              disabled={disabled}
              onPress={() => onChange(count)}
              style={[styles.option, isChosen ? styles.chosen : disabled && styles.closed]}
            >
              <Words variant="step" tone={isChosen ? "primary" : "text"}>
                {count}
              </Words>
              <Words variant="caption" tone={isChosen ? "primary" : "muted"} center>
                {ages}
              </Words>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const useStyles = themedStyles((colors) => ({
  option: {
    flex: 1,
    alignItems: "center",
    paddingVertical: space.sm,
    paddingHorizontal: space.xs,
    borderWidth: 2,
    borderRadius: radius.md,
    borderColor: colors.sunken,
    backgroundColor: colors.sunken,
  },
  chosen: { borderColor: colors.primary, backgroundColor: colors.primarySoft },
  closed: { opacity: 0.5 },
}));
