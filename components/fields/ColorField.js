import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { childColors, radius, sizes, themeFor } from "../../design";
import { Icon, Row, Touchable } from "../ui";
import { FieldFrame } from "./FieldFrame";

const NAMES = Object.keys(childColors);
// Where eight do not fit across, they break into two even rows.
const HALVES = [NAMES.slice(0, NAMES.length / 2), NAMES.slice(NAMES.length / 2)];

export function ColorField({ value, onChange, ...frame }) {
  return (
    <FieldFrame {...frame}>
      <Row wrap gap="none" role="radiogroup" aria-label={frame.label}>
        {HALVES.map((names) => (
          <Row key={names[0]} gap="none" justify="space-around" style={styles.half}>
            {names.map((name) => (
              <Swatch key={name} name={name} selected={name === value} onChoose={onChange} />
            ))}
          </Row>
        ))}
      </Row>
    </FieldFrame>
  );
}

function Swatch({ name, selected, onChoose }) {
  const { t } = useTranslation();
  const { accent } = themeFor(useTheme().scheme, name).colors;

  return (
    <Touchable
      role="radio"
      aria-checked={selected}
      label={t(`color.${name}`)}
      repeatable
      onPress={() => onChoose(name)}
      style={[styles.ring, selected && { borderColor: accent }]}
    >
      <View style={[styles.swatch, { backgroundColor: accent }]}>
        {selected && <Icon icon={Check} tone="onAccent" strokeWidth={3} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  half: { flexGrow: 1 },
  ring: {
    width: sizes.target,
    height: sizes.target,
    padding: 2,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: "transparent",
  },
  swatch: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: radius.pill },
});
