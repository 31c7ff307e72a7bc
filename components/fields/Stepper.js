import Minus from "lucide-react-native/icons/minus";
import Plus from "lucide-react-native/icons/plus";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { fonts } from "../../design";
import { RoundButton } from "../ui";
import { FieldFrame } from "./FieldFrame";
import { Input } from "./Input";
import { InputBox } from "./InputBox";

function readNumber(text) {
  return /^\s*[-+]?\d+\s*$/.test(text) ? Number(text) : NaN;
}

// Typing is never corrected: anything but a whole number is NaN, for the schema to explain.
export function Stepper({ value, onChange, min = 0, max = Infinity, label, hint, error, ...rest }) {
  const { t } = useTranslation();
  const [typed, setTyped] = useState("");
  const isNumber = Number.isFinite(value);
  const written = isNumber ? String(value) : "";

  function type(text) {
    setTyped(text);
    onChange(readNumber(text));
  }

  function move(by) {
    onChange(Math.min(max, Math.max(min, (isNumber ? value : 0) + by)));
  }

  return (
    <FieldFrame {...{ label, hint, error }}>
      <InputBox error={error}>
        <RoundButton
          repeatable
          icon={Minus}
          label={t("input.fewer", { label })}
          disabled={isNumber && value <= min}
          onPress={() => move(-1)}
        />
        <Input
          label={label}
          error={error}
          value={Object.is(readNumber(typed), value) ? typed : written}
          onChangeText={type}
          inputMode="numeric"
          selectTextOnFocus
          style={styles.number}
          {...rest}
        />
        <RoundButton
          repeatable
          icon={Plus}
          label={t("input.more", { label })}
          disabled={value >= max}
          onPress={() => move(1)}
        />
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  number: {
    width: 0,
    minWidth: 24,
    paddingHorizontal: 0,
    fontFamily: fonts.bold,
    textAlign: "center",
  },
});
