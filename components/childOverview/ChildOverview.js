import { router } from "expo-router";
import Pencil from "lucide-react-native/icons/pencil";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { useChildOverview } from "../../hooks/children/useChildOverview";
import { useLayout } from "../../hooks/useLayout";
import { goBack } from "../../services/navigation";
import { DeleteChildButton } from "../children";
import { BreakList } from "../daysOff";
import { AfterFirstPaint, ShowMore } from "../lists";
import { ReadOnlyNotice } from "../premium";
import { RoutineRow } from "../routines";
import { Button, Column, Grid, ListGroup, ListRow, Page, Pill, SectionHeading, Words } from "../ui";
import { CoinsSheet } from "./CoinsSheet";
import { Lately } from "./Lately";
import { Purse } from "./Purse";

export function ChildOverview({ child }) {
  const { t } = useTranslation("today");
  const { isRoomy } = useLayout();
  const page = useChildOverview(child.id);
  const { streak, routines, breaks, isReadOnly, adjusting, setAdjusting } = page;

  return (
    <Page
      wide
      title={child.name}
      onBack={goBack}
      actions={
        !isReadOnly && (
          <Button variant="quiet" icon={Pencil} label={t("edit")} onPress={page.edit} />
        )
      }
    >
      {isReadOnly && <ReadOnlyNotice table="children" />}
      <Grid minWidth={340} maxColumns={2} gap="xl">
        <Column>
          <Purse child={child} onAdjust={setAdjusting} />
          <ListGroup>
            <ListRow
              emoji="🔥"
              title={t("streak", { count: streak.current })}
              subtitle={t("childOverview.best", { count: streak.best })}
              value={t("childOverview.stats")}
              onPress={page.openStats}
            />
          </ListGroup>
        </Column>
        <Column gap="xl">
          <AddableList name="routines" isEmpty={routines.length === 0} onAdd={page.addRoutine}>
            <RoutineList routines={routines} />
          </AddableList>
          <AddableList name="daysOff" isEmpty={breaks.length === 0} onAdd={page.addDayOff}>
            <BreakList breaks={breaks} step={3} />
          </AddableList>
        </Column>
      </Grid>
      <AfterFirstPaint>
        {isRoomy && <Lately childId={child.id} />}
        <DeleteChildButton child={child} />
      </AfterFirstPaint>
      {adjusting && <CoinsSheet child={child} way={adjusting} onClose={() => setAdjusting(null)} />}
    </Page>
  );
}

function AddableList({ name, isEmpty, onAdd, children }) {
  const { t } = useTranslation("today");
  return (
    <Column gap="sm">
      <SectionHeading
        title={t(`childOverview.${name}.title`)}
        action={
          <Button
            variant="text"
            icon={Plus}
            label={t("add")}
            aria-label={t(`childOverview.${name}.add`)}
            onPress={onAdd}
          />
        }
      />
      {isEmpty ? <Words tone="muted">{t(`childOverview.${name}.empty`)}</Words> : children}
    </Column>
  );
}

function RoutineList({ routines }) {
  const { t } = useTranslation("routines");
  return (
    <ShowMore as={ListGroup} step={8}>
      {routines.map((routine) => (
        <RoutineRow
          key={routine.id}
          chevron
          routine={routine}
          {...(!routine.active && { trailing: <Pill tone="muted" label={t("off")} /> })}
          onPress={() => router.push(`/parent/routines/${routine.id}`)}
        />
      ))}
    </ShowMore>
  );
}
