import ArrowRight from "lucide-react-native/icons/arrow-right";
import { useTranslation } from "react-i18next";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { ChunkyCard, CoinPill, Emoji, Icon, Row, Words } from "../ui";
import { CardHeading } from "./CardHeading";
import { StepPictures } from "./StepPictures";
import { useRoutineWords } from "./useRoutineWords";

const LONG_TITLE = 12;
const SIGNS = { later: "⏰", ready: "🎉", sent_back: "👀" };

/** The routine that matters now. All of it is one button, so a small finger can't miss. */
export function LeadCard({ item, today, onOpen }) {
  const { t } = useTranslation("child");
  const styles = useStyles();
  const { isNarrow, isRoomy, isShort, isLargeText } = useLayout();
  const { line, spoken } = useRoutineWords(item, today);
  const { routine, status } = item;
  const isSnug = isLargeText || isNarrow || (!isRoomy && routine.title.length > LONG_TITLE);
  const ink = status === "later" ? "accent" : "onAccent";

  return (
    <ChunkyCard
      variant={status === "later" ? "plain" : "current"}
      padding={isRoomy ? "xxl" : "lg"}
      gap={isRoomy ? "xxl" : "md"}
      label={spoken}
      onPress={() => onOpen(item)}
    >
      <CardHeading emoji={routine.icon} badge={<CoinPill size="medium" amount={item.coinValue} />}>
        <Words variant={isSnug ? "step" : "title"}>{routine.title}</Words>
        <Words variant="strong" tone={status === "sent_back" ? "coin" : "muted"}>
          {line}
        </Words>
      </CardHeading>
      {isRoomy ? (
        <StepPictures
          item={item}
          most={6}
          size={112}
          gap="lg"
          justify="center"
          style={styles.gallery}
        />
      ) : (
        <StepPictures item={item} most={5} size={isNarrow || isShort ? 44 : 56} />
      )}
      <Row gap="sm" justify="center" style={[styles.go, status === "later" && styles.early]}>
        {SIGNS[status] && <Emoji emoji={SIGNS[status]} size={32} />}
        <Words variant={isLargeText ? "childLabel" : "step"} tone={ink} center>
          {t(`action.${status}`)}
        </Words>
        <Icon icon={ArrowRight} size={26} tone={ink} strokeWidth={2.8} />
      </Row>
    </ChunkyCard>
  );
}

const useStyles = themedStyles((colors) => ({
  gallery: { alignSelf: "center", maxWidth: 400 },
  go: {
    minHeight: sizes.childTarget + sizes.lip,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    borderRadius: radius.xl,
    borderBottomWidth: sizes.lip,
    borderColor: colors.accentLip,
    backgroundColor: colors.accent,
  },
  early: { borderColor: colors.accentSoftLip, backgroundColor: colors.accentSoft },
}));
