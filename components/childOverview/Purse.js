import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";

import { ChildTheme, themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { formatNumber } from "../../utils/format";
import { Coin } from "../art";
import { Avatar, Button, Column, Row, Words } from "../ui";

export function Purse({ child, onAdjust }) {
  return (
    <ChildTheme color={child.color}>
      <TintedPurse child={child} onAdjust={onAdjust} />
    </ChildTheme>
  );
}

function TintedPurse({ child, onAdjust }) {
  const { t } = useTranslation("today");
  const styles = useStyles();
  const { coinBalance, heldCoins } = child;
  const adjusting = (way) => ({
    grow: true,
    variant: "quiet",
    label: t(`purse.${way}.label`),
    onPress: () => onAdjust(way),
    style: styles.onTint,
  });

  return (
    <Column gap="lg" style={styles.purse}>
      <Row wrap gap="lg">
        <Avatar onTint child={child} size={84} />
        <Column gap="none" style={styles.figures}>
          <Row
            gap="sm"
            accessible
            role="img"
            aria-label={t("purse.balance", { count: coinBalance })}
          >
            <Coin size={36} />
            <Words variant="display">{formatNumber(coinBalance)}</Words>
          </Row>
          <Words variant="label">{t("purse.held", { count: heldCoins })}</Words>
        </Column>
      </Row>
      <Row wrap gap="sm">
        <Button {...adjusting("give")} icon={Plus} />
        {coinBalance > 0 && <Button {...adjusting("take")} icon={Minus} />}
      </Row>
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  purse: { padding: space.lg, borderRadius: radius.xl, backgroundColor: colors.accentSoft },
  figures: { flexShrink: 1 },
  onTint: { backgroundColor: colors.card },
}));
