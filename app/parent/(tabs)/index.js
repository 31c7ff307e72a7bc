import { useTranslation } from "react-i18next";

import { RecoveryBanner } from "../../../components/keys";
import { AfterFirstPaint } from "../../../components/lists";
import { ReminderBanner } from "../../../components/notifications";
import { TimeZoneBanner } from "../../../components/settings";
import { HandOverButton } from "../../../components/shell";
import { ChildDays, Shortcuts } from "../../../components/today";
import { Page } from "../../../components/ui";
import { useToday } from "../../../hooks/useClock";
import { useLayout } from "../../../hooks/useLayout";
import { formatDay } from "../../../utils/format";

export default function TodayScreen() {
  const { t } = useTranslation("today");
  const today = useToday();
  const { isWide: railHasHandOver, isLargeText } = useLayout();
  return (
    <Page
      inTabs
      wide
      title={t("title")}
      eyebrow={formatDay(today, isLargeText ? "weekday" : "full")}
      actions={!railHasHandOver && <HandOverButton prominent compact={isLargeText} />}
    >
      <Shortcuts />
      <AfterFirstPaint>
        <ReminderBanner />
      </AfterFirstPaint>
      <TimeZoneBanner />
      <RecoveryBanner />
      <ChildDays />
    </Page>
  );
}
