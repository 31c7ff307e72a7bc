import { StyleSheet } from "react-native";

import { radius, sizes } from "../../design";
import { Emoji } from "./Emoji";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useTone } from "./useTone";

export function RoundButton({ icon, emoji, size = "parent", tone, disabled, style, ...rest }) {
  const isChild = size === "child";
  const { fill, ink } = useTone(tone ?? (isChild ? "card" : "plain"));
  return (
    <Touchable
      disabled={disabled}
      style={[styles.button, styles[size], fill, disabled && styles.disabled, style]}
      {...rest}
    >
      {emoji ? (
        <Emoji emoji={emoji} size={isChild ? 32 : 24} />
      ) : (
        <Icon icon={icon} size={isChild ? 26 : 22} tone={ink} strokeWidth={2.4} />
      )}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
  parent: { width: sizes.target, height: sizes.target },
  child: { width: sizes.childTarget, height: sizes.childTarget },
  disabled: { opacity: 0.35 },
});
