import { addDays, MINUTES_A_DAY } from "../../domain/days";
import { i18n } from "../../locales";
import { formatDay, formatList, formatTime } from "../../utils/format";

const t = i18n.getFixedT(null, "stats");
const MOST_STEPS_NAMED = 2;

export function pictureOf({ kind, emoji, coins }) {
  if (kind === "adjustment") return coins > 0 ? "🎁" : "🧮";
  return kind === "trophy" ? "🏆" : emoji;
}

export function titleOf({ kind, title, threshold }) {
  return kind === "trophy"
    ? t("line.trophy", { count: threshold })
    : title || t("line.untitledPuzzle");
}

export function detailOf(line, date) {
  const { kind, outcome, coins } = line;
  if (kind === "routine") return routineFacts(line, date).filter(Boolean).join(" · ");
  if (kind === "adjustment") return t(coins > 0 ? "line.given" : "line.taken");
  return t(kind === "reward" ? `line.${outcome}` : `line.${kind}Detail`);
}

function routineFacts(
  { outcome, stepsDone, stepCount, leftSteps, finishMinute, wasSentBack },
  date,
) {
  const namesSteps = stepsDone > 0 && leftSteps.length > 0 && leftSteps.length <= MOST_STEPS_NAMED;
  return [
    t(wasSentBack && outcome !== "excused" ? "outcome.sentBack" : `outcome.${outcome}`),
    stepCount !== null && t("line.steps", { done: stepsDone, count: stepCount }),
    namesSteps && t("line.left", { steps: formatList(leftSteps.map(({ label }) => label)) }),
    finishMinute !== null && finishTime(finishMinute, date),
  ];
}

function finishTime(minute, date) {
  const time = formatTime(minute);
  const daysLater = Math.floor(minute / MINUTES_A_DAY);
  return daysLater === 0
    ? time
    : t("line.timeOn", { time, day: formatDay(addDays(date, daysLater)) });
}
