import Delete from "lucide-react-native/icons/delete";
import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { themedStyles } from "../../context/ThemeContext";
import { radius, sizes, space } from "../../design";
import { useLayout } from "../../hooks/useLayout";
import { Icon } from "./Icon";
import { KeyCatcher } from "./KeyCatcher";
import { Row } from "./Stack";
import { Touchable } from "./Touchable";
import { Words } from "./Words";

const ROWS = ["123", "456", "789"];
const ROOMY_HEIGHT = 700;

export function Keypad({ onDigit, onErase, disabled }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useLayout();
  const key = [styles.key, height >= ROOMY_HEIGHT && styles.roomy];

  function type(name) {
    if (disabled) return;
    if (/^\d$/.test(name)) onDigit(name);
    if (name === "Backspace") onErase();
  }

  function digitKey(digit) {
    return (
      <Touchable
        key={digit}
        repeatable
        disabled={disabled}
        onPress={() => onDigit(digit)}
        style={[key, styles.digit]}
        pressedStyle={styles.pressed}
      >
        <Words variant="title">{digit}</Words>
      </Touchable>
    );
  }

  return (
    <KeyCatcher onKey={type} style={[styles.pad, disabled && styles.disabled]}>
      {ROWS.map((row) => (
        <Row key={row} gap="sm">
          {[...row].map(digitKey)}
        </Row>
      ))}
      <Row gap="sm">
        <View style={key} />
        {digitKey("0")}
        <Touchable
          repeatable
          disabled={disabled}
          label={t("keypad.erase")}
          onPress={() => onErase()}
          style={key}
          pressedStyle={styles.pressed}
        >
          <Icon icon={Delete} size={26} />
        </Touchable>
      </Row>
    </KeyCatcher>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { alignSelf: "center", gap: space.sm, width: 296, maxWidth: "100%" },
  key: {
    flex: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: sizes.field,
    borderRadius: radius.xl,
  },
  roomy: { minHeight: 64 },
  digit: { backgroundColor: colors.sunken },
  pressed: { backgroundColor: colors.accentSoft },
  disabled: { opacity: 0.4 },
}));
