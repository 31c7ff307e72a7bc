import { router } from "expo-router";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";

import { useAddRoutine } from "../../hooks/routines/useAddRoutine";
import { useChildAgenda } from "../../hooks/today/useChildAgenda";
import { Avatar, Button, CoinPill, ListGroup, ListRow, Row, StreakPill } from "../ui";
import { RunRow } from "./RunRow";
import { RunSheet } from "./RunSheet";

export function ChildDay({ child }) {
  const { t } = useTranslation("today");
  const { items, isDayOff, hasRoutines, streak } = useChildAgenda(child.id);
  const [openId, setOpenId] = useState(null);
  const openItem = items.find(({ id }) => id === openId);
  const isFree = items.length === 0 && !isDayOff;

  return (
    <>
      <ListGroup role="group" aria-label={t("dayOf", { name: child.name })}>
        <Header child={child} streak={streak} />
        {isDayOff && (
          <ListRow
            emoji="🌴"
            title={t("dayOff.title")}
            subtitle={t("dayOff.hint")}
            onPress={() =>
              router.push({ pathname: "/parent/days-off", params: { childId: child.id } })
            }
          />
        )}
        {items.map(({ key, ...item }) => (
          <RunRow key={item.id} {...item} name={child.name} onOpen={setOpenId} />
        ))}
        {isFree && hasRoutines && (
          <ListRow emoji="🪁" title={t("free.title")} subtitle={t("free.hint")} />
        )}
        {isFree && !hasRoutines && <NoRoutines child={child} />}
      </ListGroup>
      {openItem && <RunSheet item={openItem} child={child} onClose={() => setOpenId(null)} />}
    </>
  );
}

const Header = memo(function Header({ child, streak }) {
  const { t } = useTranslation("today");
  const spoken = {
    name: child.name,
    streak: t("streak", { count: streak }),
    coins: t("coins", { count: child.coinBalance }),
  };
  return (
    <ListRow
      large
      chevron
      label={t("openChild", spoken)}
      leading={<Avatar child={child} />}
      title={child.name}
      trailing={
        <Row wrap gap="xs">
          {streak > 0 && <StreakPill days={streak} />}
          <CoinPill amount={child.coinBalance} />
        </Row>
      }
      onPress={() => router.push(`/parent/children/${child.id}`)}
    />
  );
});

function NoRoutines({ child: { id, name } }) {
  const { t } = useTranslation("today");
  const addRoutine = useAddRoutine();
  return (
    <ListRow
      emoji="🌱"
      title={t("noRoutines")}
      action={
        <Button
          variant="soft"
          label={t("add")}
          aria-label={t("addRoutineFor", { name })}
          onPress={() => addRoutine({ childId: id })}
        />
      }
    />
  );
}
