import Check from "lucide-react-native/icons/check";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { useTheme } from "../../context/ThemeContext";
import { childColors, radius, sizes, themeFor } from "../../design";
import { Icon, Row, Touchable } from "../ui";
import { FieldFrame } from "./FieldFrame";

export function ColorField({ value, onChange, ...frame }) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  return (
    <FieldFrame {...frame}>
      <Row wrap gap="none" role="radiogroup" aria-label={frame.label}>
        {Object.keys(childColors).map((name) => {
          const { accent } = themeFor(scheme, name).colors;
          const selected = name === value;
          return (
            <Touchable
              key={name}
              role="radio"
              aria-checked={selected}
              label={t(`color.${name}`)}
              repeatable
              onPress={() => onChange(name)}
              style={[styles.ring, selected && { borderColor: accent }]}
            >
              <View style={[styles.swatch, { backgroundColor: accent }]}>
                {selected && <Icon icon={Check} tone="onAccent" strokeWidth={3} />}
              </View>
            </Touchable>
          );
        })}
      </Row>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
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
