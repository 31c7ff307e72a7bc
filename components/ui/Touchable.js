import { useRef } from "react";
import { Platform, Pressable } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { motion } from "../../design";

// react-native-web presses only buttons with Space.
const SPACE_ROLES = new Set(["checkbox", "radio", "switch", "tab"]);

export function Touchable({
  role = "button",
  label,
  onPress,
  repeatable,
  disabled,
  style,
  pressedStyle,
  ...rest
}) {
  const styles = useStyles();
  const lastPressAt = useRef(-Infinity);

  function press(event) {
    const now = performance.now();
    if (!repeatable && now - lastPressAt.current < motion.doubleTap) return;
    lastPressAt.current = now;
    onPress?.(event);
  }

  function pressOnSpace(event) {
    if (event.key !== " " || disabled) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      disabled={disabled}
      onPress={press}
      onKeyDown={Platform.OS === "web" && SPACE_ROLES.has(role) ? pressOnSpace : undefined}
      style={({ pressed }) => [
        styles.touchable,
        style,
        pressed && (pressedStyle ?? styles.pressed),
      ]}
      {...rest}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  // The browser draws the focus ring, and only for the keyboard.
  touchable: Platform.select({
    web: {
      outlineColor: colors.text,
      outlineOffset: 2,
      userSelect: "none",
      transitionProperty: "transform",
      transitionDuration: `${motion.instant}ms`,
    },
    default: {},
  }),
  pressed: { opacity: 0.8, transform: [{ scale: motion.pressScale }] },
}));
