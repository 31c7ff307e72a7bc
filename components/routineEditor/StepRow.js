import Ellipsis from "lucide-react-native/icons/ellipsis";
import GripVertical from "lucide-react-native/icons/grip-vertical";
import Timer from "lucide-react-native/icons/timer";
import { memo, useState } from "react";
import { useTranslation } from "react-i18next";
import { View } from "react-native";
import Sortable from "react-native-sortables";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { emojiName } from "../../utils/emoji";
import { formatDuration } from "../../utils/format";
import { EmojiPicker, FieldFrame, InputBox } from "../fields";
import { Emoji, Icon, Pill, Touchable } from "../ui";
import { WrappingInput } from "./WrappingInput";

export const StepRow = memo(function StepRow({
  id,
  label,
  icon,
  seconds,
  number,
  error,
  isNew,
  actions,
}) {
  const { t } = useTranslation("routines");
  const styles = useStyles();

  return (
    <FieldFrame error={error}>
      <InputBox error={error} style={styles.row}>
        <Sortable.Handle>
          <View testID="step-handle" style={styles.target}>
            <Icon icon={GripVertical} tone="muted" />
          </View>
        </Sortable.Handle>
        <StepIcon
          icon={icon}
          number={number}
          onPick={(picked) => actions.change(id, { icon: picked })}
        />
        <WrappingInput
          label={t("steps.label", { number })}
          placeholder={t("steps.hint")}
          value={label}
          error={error}
          autoFocus={isNew}
          onChangeText={(text) => actions.rename(id, text)}
          onSubmitEditing={() => actions.addAfter(id)}
        />
        <StepOptions seconds={seconds} number={number} onPress={() => actions.open(id)} />
      </InputBox>
    </FieldFrame>
  );
});

function StepIcon({ icon, number, onPick }) {
  const { t } = useTranslation("routines");
  const styles = useStyles();
  const [isPicking, setPicking] = useState(false);

  function pick(emoji) {
    setPicking(false);
    onPick(emoji);
  }

  return (
    <>
      <Touchable
        label={t("steps.picture", { number, name: emojiName(icon) })}
        onPress={() => setPicking(true)}
        style={[styles.target, styles.picture]}
      >
        <Emoji emoji={icon} size={30} />
      </Touchable>
      {isPicking && (
        <EmojiPicker visible value={icon} onPick={pick} onClose={() => setPicking(false)} />
      )}
    </>
  );
}

function StepOptions({ seconds, number, onPress }) {
  const { t } = useTranslation("routines");
  const styles = useStyles();
  const { isNarrow, isLargeText } = useLayout();
  const timer = seconds > 0 ? formatDuration(seconds) : undefined;
  return (
    <Touchable
      label={t(timer ? "steps.optionsTimed" : "steps.options", { number, timer })}
      onPress={onPress}
      style={styles.options}
    >
      {timer &&
        (isNarrow || isLargeText ? (
          <Icon icon={Timer} size={16} tone="muted" />
        ) : (
          <Pill icon={Timer} label={timer} />
        ))}
      <View style={styles.target}>
        <Icon icon={Ellipsis} tone="muted" />
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  row: { borderRadius: radius.lg, borderColor: colors.hairline },
  target: {
    alignItems: "center",
    justifyContent: "center",
    width: sizes.target,
    height: sizes.target + space.sm,
  },
  picture: { alignItems: "flex-start", borderRadius: radius.md },
  options: { flexDirection: "row", alignItems: "center", borderRadius: radius.lg },
}));
