import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { useStepTimer } from "../../hooks/checklist/useStepTimer";
import { useChildGlance } from "../../hooks/child/useChildGlance";
import { formatCountdown, formatList } from "../../utils/format";
import { PictureRow, TickMark } from "../child";
import { Avatar, ChunkyCard, EmojiTile, Pill, Words } from "../ui";

const SIZES = {
  small: { avatar: 72, picture: 36, nameFits: 7, inset: space.md },
  wordy: { avatar: 72, picture: 36, nameFits: 7, inset: space.md, nameSize: "step" },
  medium: { avatar: 104, picture: 40, nameFits: 10, inset: space.lg },
  large: { avatar: 152, picture: 60, nameFits: 14, inset: space.lg },
  huge: { avatar: 220, picture: 72, nameFits: 14, inset: space.xxxl, nameSize: "display" },
};
const RESTING = { dayOff: "🏖️", free: "🪁" };

/** A child, with what they have left today in pictures. */
export function ChildTile({ child, size, onPress }) {
  const { t } = useTranslation("child");
  const { mood, left, runningTimerId } = useChildGlance(child.id);
  const { avatar, picture, nameFits, inset, nameSize = "title" } = SIZES[size];
  const status = t(`picker.${mood}`, { count: left.length });
  const spoken = t(mood === "busy" ? "picker.cardWithRoutines" : "picker.card", {
    name: child.name,
    status,
    routines: formatList(left.map((routine) => routine.title)),
  });

  return (
    <ChunkyCard
      variant="tinted"
      padding="sm"
      gap="sm"
      label={spoken}
      onPress={onPress}
      style={[styles.tile, { paddingTop: inset, paddingBottom: inset - space.xs }]}
    >
      <Avatar onTint child={child} size={avatar} />
      <Words variant={child.name.length > nameFits ? "childLabel" : nameSize} center>
        {child.name}
      </Words>
      {mood === "busy" && (
        <PictureRow
          round
          items={left}
          most={3}
          size={picture}
          tone="card"
          gap="xs"
          justify="center"
        />
      )}
      {mood === "allDone" && <TickMark size={picture} />}
      {RESTING[mood] && <EmojiTile round emoji={RESTING[mood]} size={picture} tone="card" />}
      {runningTimerId ? (
        <Countdown id={runningTimerId} />
      ) : (
        <Words variant="strong" tone="muted" center>
          {status}
        </Words>
      )}
    </ChunkyCard>
  );
}

function Countdown({ id }) {
  const { secondsLeft } = useStepTimer(id);
  return <Pill tone="card" emoji="⏱️" label={formatCountdown(secondsLeft)} />;
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, alignItems: "center" },
});
