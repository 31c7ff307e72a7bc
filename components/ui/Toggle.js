import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { ListRow } from "./ListRow";

// The whole row is the switch: one large target, and one stop for a screen reader.
export function Toggle({ label, hint, value, onChange, icon, leading }) {
  const styles = useStyles();
  return (
    <ListRow
      role="switch"
      aria-checked={Boolean(value)}
      title={label}
      subtitle={hint}
      icon={icon}
      leading={leading}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, value && styles.trackOn]}>
          <View style={[styles.thumb, value && styles.thumbOn]} />
        </View>
      }
    />
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    justifyContent: "center",
    width: 52,
    height: 32,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.sunken,
  },
  trackOn: { alignItems: "flex-end", borderColor: colors.accent, backgroundColor: colors.accent },
  thumb: {
    width: 18,
    height: 18,
    margin: 3,
    borderRadius: radius.pill,
    backgroundColor: colors.outline,
  },
  thumbOn: { width: 24, height: 24, margin: 0, backgroundColor: colors.onAccent },
}));
