import { StyleSheet, View } from "react-native";

import { radius, space } from "../../design";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { useTone } from "./useTone";
import { Words } from "./Words";

export const PILL_SIZES = {
  small: { variant: "label", picture: 16 },
  medium: { variant: "childLabel", picture: 24 },
  large: { variant: "step", picture: 30 },
};

export function Pill({
  label,
  spoken,
  tone = "neutral",
  size = "small",
  icon,
  emoji,
  leading,
  style,
  ...rest
}) {
  const { fill, ink } = useTone(tone);
  const { variant, picture } = PILL_SIZES[size];
  return (
    <View
      {...(spoken && { accessible: true, role: "img", "aria-label": spoken })}
      style={[styles.pill, fill && styles[size], fill, style]}
      {...rest}
    >
      {leading}
      {emoji && <Emoji emoji={emoji} size={picture} />}
      {icon && <Icon icon={icon} size={picture - 2} tone={ink} strokeWidth={2.6} />}
      <Words variant={variant} tone={ink}>
        {label}
      </Words>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: "row",
    alignItems: "center",
    gap: 6,
    maxWidth: "100%",
    borderRadius: radius.pill,
  },
  small: { minHeight: 26, paddingHorizontal: 10 },
  medium: { minHeight: 40, paddingStart: 10, paddingEnd: 14 },
  large: { minHeight: 46, paddingStart: 10, paddingEnd: space.lg },
});
