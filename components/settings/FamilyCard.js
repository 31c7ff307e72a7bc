import Pencil from "lucide-react-native/icons/pencil";
import { useTranslation } from "react-i18next";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { dayOf } from "../../domain/days";
import { useListed } from "../../hooks/useRecords";
import { formatMonth } from "../../utils/format";
import { Logo } from "../art";
import { Avatar, Column, RoundButton, Row, Words } from "../ui";

const FACES = 3;
const FACE_SIZE = 52;

export function FamilyCard({ family: { name, createdAt, timeZone }, onRename }) {
  const { t } = useTranslation("settings");
  const styles = useStyles();
  const children = useListed("children").slice(0, FACES);
  return (
    <Row style={styles.card}>
      <Row wrap grow>
        <Row gap="none">
          {children.length === 0 && <Logo size={FACE_SIZE} />}
          {children.map((child, index) => (
            <Avatar
              key={child.id}
              onTint
              child={child}
              size={FACE_SIZE}
              style={[styles.face, index > 0 && styles.overlapping]}
            />
          ))}
        </Row>
        <Column gap="none" style={styles.names}>
          <Words variant="step" heading={2}>
            {name}
          </Words>
          <Words variant="note" tone="coin">
            {t("family.since", { month: formatMonth(dayOf(createdAt, timeZone), "dated") })}
          </Words>
        </Column>
      </Row>
      <RoundButton icon={Pencil} tone="card" label={t("family.rename")} onPress={onRename} />
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { padding: space.lg, borderRadius: radius.xl, backgroundColor: colors.coinSoft },
  face: { borderWidth: 2, borderColor: colors.coinSoft },
  overlapping: { marginStart: -space.md },
  names: { flexGrow: 1, flexShrink: 1 },
}));
