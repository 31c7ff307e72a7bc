import { useTranslation } from "react-i18next";

import { ChildPage } from "../../../../components/child";
import { StreakCard, TrophyCeremony, TrophyShelf } from "../../../../components/trophies";
import { useTrophies } from "../../../../hooks/trophies/useTrophies";

export default function TrophiesScreen() {
  const { t } = useTranslation("trophies");
  const { streak, week, shelf } = useTrophies();
  return (
    <TrophyCeremony>
      <ChildPage title={t("title")}>
        <StreakCard {...streak} week={week} />
        <TrophyShelf shelf={shelf} />
      </ChildPage>
    </TrophyCeremony>
  );
}
