import Lock from "lucide-react-native/icons/lock";
import { useTranslation } from "react-i18next";

import { formatList } from "../../utils/format";
import { CoinPill, Column, EmojiTile, ListRow, Pill } from "../ui";

export function RewardRow({ reward, effort, savers = [], isReadOnly, onPress }) {
  const { t } = useTranslation("shop");
  const names = reward.active ? savers.map((child) => child.name) : [];
  const count = names.length;
  return (
    <ListRow
      leading={<EmojiTile emoji={reward.emoji} size={44} />}
      title={reward.title}
      subtitle={count > 0 ? t("savers", { count, names: formatList(names) }) : effort}
      trailing={
        <Column gap="xs" align="flex-end">
          <CoinPill amount={reward.price} tone={reward.active ? "coin" : "muted"} />
          {isReadOnly && <Pill tone="muted" icon={Lock} label={t("readOnly")} />}
        </Column>
      }
      onPress={onPress}
    />
  );
}
