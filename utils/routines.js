import { ROUTINE_TEMPLATES, TEMPLATE_STEPS } from "../constants/routineTemplates";
import { weekdaysFrom } from "../domain/days";
import { BLANK_ROUTINE, blankStep, daySetOf, PLAIN_ICON, renumbered } from "../domain/routines";
import { i18n } from "../locales";
import { suggestEmoji } from "./emoji";
import { formatTime, formatWeekday } from "./format";

const t = i18n.getFixedT(null, "routines");

export function formatSchedule({ days, startTime }, weekStartsOn) {
  const set = daySetOf(days);
  const names = weekdaysFrom(weekStartsOn)
    .filter((day) => days.includes(day))
    .map((day) => formatWeekday(day, days.length === 1 ? "long" : "short"));
  return t("schedule", {
    days: set ? t(`daySets.${set}`) : names.join(t("list.separator")),
    time: formatTime(startTime),
  });
}

export function routineFromTemplate(name) {
  const { age, steps, ...fields } = ROUTINE_TEMPLATES[name];
  return {
    ...BLANK_ROUTINE,
    ...fields,
    title: t(`templates.titles.${name}`),
    steps: renumbered(
      steps.map((key) => ({
        ...blankStep(key),
        ...TEMPLATE_STEPS[key],
        label: t(`templates.steps.${key}`),
      })),
    ),
  };
}

/** An icon follows the words as they are typed, until somebody picks another. */
export function iconAfterTyping(icon, wordsBefore, words) {
  const suggest = (label) => suggestEmoji(label) ?? PLAIN_ICON;
  return icon === suggest(wordsBefore) ? suggest(words) : icon;
}
