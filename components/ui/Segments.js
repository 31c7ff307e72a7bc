import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, shadows, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Icon } from "./Icon";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

export function Segments({ label, options, value, onChange, style }) {
  const styles = useStyles();
  const { isLargeOnPhone } = useLayout();
  // Two and two look better than three and one.
  const isPaired = isLargeOnPhone && options.length === 4;
  return (
    <View role="radiogroup" aria-label={label} style={[styles.track, style]}>
      {options.map((option) => {
        const selected = option.value === value;
        const tone = selected ? "text" : "muted";
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={selected}
            repeatable
            onPress={() => onChange(option.value)}
            style={[styles.target, isPaired && styles.half]}
          >
            <View style={[styles.segment, selected && styles.selected]}>
              {option.icon && <Icon icon={option.icon} size={14} tone={tone} />}
              <Words variant="strong" tone={tone}>
                {option.label}
              </Words>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  track: {
    flexDirection: "row",
    flexWrap: "wrap",
    maxWidth: "100%",
    borderRadius: radius.md,
    backgroundColor: colors.sunken,
  },
  target: { flexDirection: "row", flexGrow: 1, minWidth: 64, minHeight: sizes.target, padding: 3 },
  half: { flexBasis: "50%" },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.xs,
    paddingHorizontal: space.sm,
    borderRadius: radius.md - 3,
  },
  selected: { backgroundColor: colors.raised, boxShadow: shadows.resting },
}));
