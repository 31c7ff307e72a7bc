import ArrowRight from "lucide-react-native/icons/arrow-right";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, space } from "../../design";
import { isHandedIn } from "../../domain/runs";
import { useLayout } from "../../hooks/useLayout";
import { LookAgainMark, TickMark } from "../child";
import { ChunkyCard, CoinPill, Emoji, EmojiTile, Icon, Meter, Row, Words } from "../ui";
import { CardHeading } from "./CardHeading";
import { StepPictures } from "./StepPictures";
import { useRoutineWords } from "./useRoutineWords";

const BADGE = 48;

const LOOKS = {
  submitted: { tone: "coin" },
  approved: { tone: "primary", variant: "done" },
  sent_back: { tone: "coin", variant: "waiting" },
};

export function RoutineCard({ item, today, onOpen }) {
  const styles = useStyles();
  const { line, spoken } = useRoutineWords(item, today);
  const { isRoomy } = useLayout();
  const { routine, status } = item;
  const { tone = "muted", variant } = LOOKS[status] ?? {};
  return (
    <ChunkyCard variant={variant} label={spoken} onPress={() => onOpen(item)} style={styles.card}>
      <CardHeading
        emoji={routine.icon}
        badge={<Badge status={status} coinValue={item.coinValue} />}
      >
        <Words variant="step">{routine.title}</Words>
        <Row gap="xs">
          {status === "later" && <Emoji emoji="⏰" size={20} />}
          <Words variant="strong" tone={tone}>
            {line}
          </Words>
        </Row>
        {status === "in_progress" && (
          <Meter value={item.doneCount} max={item.stepCount} style={styles.meter} />
        )}
      </CardHeading>
      {isRoomy && !isHandedIn(item.run) && <StepPictures item={item} most={5} size={52} />}
    </ChunkyCard>
  );
}

// Each state has a picture of its own, for a child who can't read the line beside it.
function Badge({ status, coinValue }) {
  const styles = useStyles();
  if (status === "later") return <CoinPill size="medium" amount={coinValue} />;
  if (status === "approved") return <TickMark size={BADGE} />;
  if (status === "submitted") return <EmojiTile round emoji="⏳" size={BADGE} tone="coin" />;
  if (status === "sent_back") return <LookAgainMark size={BADGE} />;
  if (status === "ready") return <EmojiTile round emoji="🎉" size={BADGE} tone="soft" />;
  return (
    <View style={styles.go}>
      <Icon icon={ArrowRight} size={26} tone="onAccent" strokeWidth={2.8} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  card: { flexGrow: 1, justifyContent: "center" },
  meter: { marginTop: space.xs },
  go: {
    alignItems: "center",
    justifyContent: "center",
    width: BADGE,
    height: BADGE,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
}));
