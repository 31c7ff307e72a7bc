import { useTranslation } from "react-i18next";

import { PREMIUM_PERKS } from "../../constants/premiumPerks";
import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Card, Emoji, Row, Words } from "../ui";

const WIDTHS = { name: 84, free: 56, premium: 72 };

/** Free beside Premium, with the limit that was just met picked out. */
export function PlanComparison({ reason }) {
  const { t } = useTranslation("premium");
  const styles = useStyles();
  const { fontScale } = useLayout();

  return (
    <Card padding="sm" gap="none">
      <Row aria-hidden style={styles.heads}>
        <Figures variant="label" free={t("plans.free")} premium={t("plans.premium")} />
      </Row>
      {PREMIUM_PERKS.map(({ name, emoji, freeLimit }) => {
        const perk = t(`perks.${name}`);
        const free = t("perks.free", { context: name, count: freeLimit });
        const premium = t("perks.premium", { context: name });
        return (
          <Row
            key={name}
            wrap
            gap="xs"
            accessible
            role="group"
            aria-label={t("perks.spoken", { perk, free, premium })}
            style={[styles.perk, name === reason && styles.met]}
          >
            <Row gap="sm" style={[styles.name, { flexBasis: WIDTHS.name * fontScale }]}>
              <Emoji emoji={emoji} size={26} />
              <Words variant="strong">{perk}</Words>
            </Row>
            <Figures variant="strong" free={free} premium={premium} />
          </Row>
        );
      })}
    </Card>
  );
}

function Figures({ variant, free, premium }) {
  const styles = useStyles();
  const { fontScale } = useLayout();
  return (
    <Row gap="sm" style={styles.figures}>
      <Words variant={variant} tone="muted" center style={{ width: WIDTHS.free * fontScale }}>
        {free}
      </Words>
      <Words
        variant={variant}
        tone="primary"
        center
        style={{ minWidth: WIDTHS.premium * fontScale }}
      >
        {premium}
      </Words>
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  heads: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  perk: { padding: space.sm, borderRadius: radius.md },
  met: { backgroundColor: colors.primarySoft },
  name: { flexGrow: 1, flexShrink: 1 },
  figures: { marginStart: "auto", maxWidth: "100%" },
}));
