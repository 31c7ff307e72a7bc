import { useRef } from "react";
import { StyleSheet, View } from "react-native";

const STEPS = { increment: 1, decrement: -1, ArrowRight: 1, ArrowLeft: -1 };
const ACTIONS = [{ name: "increment" }, { name: "decrement" }];

/**
 * Picks one of `count` equal columns by a tap, a drag, the arrow keys or a screen reader's swipe. It
 * is one control, since sixty bars on a phone are too narrow to be a button each.
 */
export function Scrubber({ count, value, onChange, label, reading, style, children }) {
  const width = useRef(1);
  const choose = (index) => onChange(Math.min(count - 1, Math.max(0, index)));
  const follow = ({ nativeEvent }) =>
    choose(Math.floor((count * nativeEvent.locationX) / width.current));
  const step = (name) => STEPS[name] && choose(value + STEPS[name]);

  return (
    <View
      accessible
      accessibilityRole="adjustable"
      tabIndex={0}
      aria-label={label}
      aria-valuemin={1}
      aria-valuemax={count}
      aria-valuenow={value + 1}
      aria-valuetext={reading}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={({ nativeEvent }) => step(nativeEvent.actionName)}
      onKeyDown={({ key }) => step(key)}
      onLayout={({ nativeEvent }) => (width.current = nativeEvent.layout.width)}
      onStartShouldSetResponder={() => true}
      onResponderMove={follow}
      onResponderRelease={follow}
      style={[styles.scrubber, style]}
    >
      <View aria-hidden style={styles.picture}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrubber: { cursor: "pointer", userSelect: "none" },
  // A touch's position is measured from the view it lands on, so it must land on the scrubber.
  picture: { flex: 1, pointerEvents: "none" },
});
