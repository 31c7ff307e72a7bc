import { useTranslation } from "react-i18next";

import { BreakForm, BreakList } from "../../components/daysOff";
import { Blank, Column, Grid, Page, SectionHeading } from "../../components/ui";
import { useDaysOff } from "../../hooks/daysOff/useDaysOff";
import { goBack } from "../../services/navigation";

export default function DaysOffScreen() {
  const { t } = useTranslation("today");
  const { form, breaks } = useDaysOff();
  const sections = Object.entries(breaks).filter(([, list]) => list.length > 0);

  return (
    <Page wide title={t("daysOff.title")} onBack={goBack}>
      <Grid minWidth={340} maxColumns={2} gap="xl">
        <Column>
          <BreakForm form={form} />
        </Column>
        <Column gap="xl">
          {sections.length === 0 && (
            <Blank
              compact
              pose="holiday"
              title={t("daysOff.empty.title")}
              message={t("daysOff.empty.message")}
            />
          )}
          {sections.map(([name, list]) => (
            <Column key={name} gap="sm">
              <SectionHeading title={t(`daysOff.${name}`)} />
              <BreakList breaks={list} step={6} />
            </Column>
          ))}
        </Column>
      </Grid>
    </Page>
  );
}
