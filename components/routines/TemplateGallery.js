import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { ROUTINE_TEMPLATES } from "../../constants/routineTemplates";
import { space } from "../../design";
import { goBack } from "../../services/navigation";
import { routineFromTemplate } from "../../utils/routines";
import { AfterFirstPaint } from "../lists";
import { Button, Card, Column, Grid, Page, SectionHeading, Words } from "../ui";
import { RoutineRow } from "./RoutineRow";
import { StepStrip } from "./StepStrip";

export function TemplateGallery({ onChoose }) {
  const { t } = useTranslation("routines");
  return (
    <Page wide title={t("templates.title")} onClose={goBack}>
      <Grid minWidth={300} maxColumns={2} style={styles.lead}>
        <Words tone="muted">{t("templates.message")}</Words>
        <Button
          variant="soft"
          icon={Plus}
          label={t("templates.blank")}
          onPress={() => onChoose("blank")}
        />
      </Grid>
      <AgeGroup age="younger" onChoose={onChoose} />
      <AfterFirstPaint>
        <AgeGroup age="older" onChoose={onChoose} />
      </AfterFirstPaint>
    </Page>
  );
}

function AgeGroup({ age, onChoose }) {
  const { t } = useTranslation("routines");
  const names = Object.keys(ROUTINE_TEMPLATES).filter(
    (name) => ROUTINE_TEMPLATES[name].age === age,
  );
  return (
    <Column>
      <SectionHeading title={t(`templates.ages.${age}`)} />
      <Grid minWidth={300}>
        {names.map((name) => (
          <ReadyMadeRoutine key={name} name={name} onPress={() => onChoose(name)} />
        ))}
      </Grid>
    </Column>
  );
}

function ReadyMadeRoutine({ name, onPress }) {
  const routine = routineFromTemplate(name);
  return (
    <Card gap="none" onPress={onPress} style={styles.card}>
      <RoutineRow large routine={routine} />
      <StepStrip steps={routine.steps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  lead: { alignItems: "center" },
  card: { flexGrow: 1, paddingTop: space.xs },
});
