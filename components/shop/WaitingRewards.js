import { useTranslation } from "react-i18next";

import { ListGroup, ListRow } from "../ui";

export function WaitingRewards({ count, onPress }) {
  const { t } = useTranslation("shop");
  if (count === 0) return null;
  return (
    <ListGroup>
      <ListRow emoji="🎟️" title={t("waiting", { count })} onPress={onPress} />
    </ListGroup>
  );
}
