import Check from "lucide-react-native/icons/check";
import { StyleSheet } from "react-native";

import { radius, sizes, space } from "../../design";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useTone } from "./useTone";
import { Words } from "./Words";

export function Chip({
  label,
  role = "checkbox",
  selected = false,
  tone = "accent",
  leading,
  emoji,
  round,
  style,
  ...rest
}) {
  const { fill, ink } = useTone(selected ? tone : "neutral");
  return (
    <Touchable
      role={role}
      aria-checked={role === "button" ? undefined : selected}
      repeatable={role === "radio"}
      style={[styles.chip, fill, leading && styles.led, round && styles.round, style]}
      {...rest}
    >
      {leading}
      {emoji && <Emoji emoji={emoji} size={22} />}
      {label ? (
        <Words variant="strong" tone={ink}>
          {label}
        </Words>
      ) : null}
      {selected && role === "checkbox" && !round && (
        <Icon icon={Check} size={16} tone={ink} strokeWidth={3} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: 6,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: "100%",
    paddingStart: space.lg,
    paddingEnd: space.lg,
    paddingVertical: space.xs,
    borderRadius: radius.child,
  },
  led: { paddingStart: 5 },
  round: { paddingStart: 5, paddingEnd: 5 },
});
