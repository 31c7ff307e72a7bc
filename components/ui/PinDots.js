import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius } from "../../design";
import { Row } from "./Stack";

export function PinDots({ filled, length, wrong }) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Row
      accessible
      role="img"
      aria-label={t("keypad.entered", { filled, length })}
      gap="lg"
      justify="center"
    >
      {Array.from({ length }, (_, index) => (
        <View
          key={index}
          style={[styles.dot, wrong && styles.wrong, index < filled && styles.filled]}
        />
      ))}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  dot: {
    width: 18,
    height: 18,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.outline,
  },
  filled: { borderColor: colors.accent, backgroundColor: colors.accent },
  wrong: { borderColor: colors.danger },
}));
