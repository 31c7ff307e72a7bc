import { ActivityIndicator, StyleSheet } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { useTone } from "./useTone";
import { Words } from "./Words";

const TONES = {
  primary: "accent",
  soft: "soft",
  quiet: "neutral",
  text: "link",
  danger: "alarm",
  dangerSoft: "danger",
};

export function Button({
  label,
  variant = "primary",
  icon,
  large,
  pill,
  grow,
  busy,
  disabled,
  style,
  ...rest
}) {
  const { colors } = useTheme();
  const isText = variant === "text";
  const { fill, ink } = useTone(disabled ? "muted" : TONES[variant]);
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        isText ? styles.text : fill,
        large && styles.large,
        pill && styles.pill,
        grow && styles.grow,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[ink]} />
      ) : (
        icon && <Icon icon={icon} size={18} tone={ink} />
      )}
      <Words variant={large ? "section" : "strong"} tone={ink} center>
        {label}
      </Words>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.sm,
    minHeight: sizes.target,
    minWidth: sizes.target,
    maxWidth: "100%",
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    borderRadius: radius.md,
  },
  text: { paddingHorizontal: space.xs },
  large: { minHeight: 52 },
  pill: { borderRadius: radius.pill },
  grow: { flexGrow: 1, flexShrink: 1 },
});
