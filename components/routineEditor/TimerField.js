import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { stepSchema } from "../../domain/schemas/routine";
import { formatDuration } from "../../utils/format";
import { FieldFrame, Stepper } from "../fields";
import { Chip, Grid } from "../ui";

const USUAL_SECONDS = [null, 30, 60, 120, 300, 600];

/** Seconds, or null for no timer. */
export function TimerField({ value, onChange }) {
  const { t } = useTranslation("routines");
  const isValid = stepSchema.shape.seconds.safeParse(value).success;
  const minutes = (value ?? 0) / 60;
  return (
    <>
      <FieldFrame label={t("steps.timer")}>
        <Grid minWidth={72} maxColumns={3} gap="sm" role="radiogroup" aria-label={t("steps.timer")}>
          {USUAL_SECONDS.map((seconds) => (
            <Chip
              key={String(seconds)}
              role="radio"
              label={seconds ? formatDuration(seconds) : t("steps.noTimer")}
              selected={seconds === value}
              onPress={() => onChange(seconds)}
            />
          ))}
        </Grid>
      </FieldFrame>
      <Stepper
        label={t("steps.minutes")}
        hint={t("steps.timerHint")}
        error={isValid ? undefined : t("steps.badTimer")}
        max={LIMITS.stepSeconds / 60}
        value={Number.isInteger(minutes) ? minutes : NaN}
        onChange={(typed) => onChange(typed === 0 ? null : typed * 60)}
      />
    </>
  );
}
