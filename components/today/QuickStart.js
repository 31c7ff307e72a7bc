import Check from "lucide-react-native/icons/check";
import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space, squareOf } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { formatNumber } from "../../utils/format";
import { Wren } from "../art";
import { Column, Icon, ListGroup, ListRow, RoundButton, Row, Words } from "../ui";

export function QuickStart({ steps, next, dismiss }) {
  const { t } = useTranslation("today");
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  return (
    <Column gap="sm" style={styles.guide}>
      <Row gap="sm" style={styles.header}>
        {!(isNarrow && isLargeText) && <Wren pose="waving" size={48} />}
        <Words variant="step" heading={2} grow>
          {t("quickStart.title")}
        </Words>
        <RoundButton icon={X} label={t("quickStart.dismiss")} onPress={dismiss} />
      </Row>
      <ListGroup style={styles.steps}>
        {steps.map((step, index) => (
          <ListRow
            key={step.name}
            leading={<Marker number={index + 1} isDone={step.isDone} isNext={step === next} />}
            title={t(`quickStart.${step.name}.title`)}
            {...(step.isDone
              ? { value: t("done") }
              : { subtitle: t(`quickStart.${step.name}.hint`), onPress: step.start })}
          />
        ))}
      </ListGroup>
    </Column>
  );
}

function Marker({ number, isDone, isNext }) {
  const styles = useStyles();
  const size = Math.max(space.xxxl, space.xxl * useLayout().fontScale);
  return (
    <View aria-hidden style={[styles.marker, squareOf(size), isNext && styles.next]}>
      {isDone ? (
        <Icon icon={Check} size={18} tone="primary" strokeWidth={3} />
      ) : (
        <Words variant="strong" tone={isNext ? "onPrimary" : "primary"}>
          {formatNumber(number)}
        </Words>
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  guide: { padding: space.sm, borderRadius: radius.xl, backgroundColor: colors.primarySoft },
  header: { paddingStart: space.sm },
  steps: { borderWidth: 0, borderRadius: radius.lg },
  marker: {
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radius.pill,
    backgroundColor: colors.primarySoft,
  },
  next: { backgroundColor: colors.primary },
}));
