import Eye from "lucide-react-native/icons/eye";
import EyeOff from "lucide-react-native/icons/eye-off";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import { space } from "../../design";
import { formatNumber } from "../../utils/format";
import { RoundButton, Words } from "../ui";
import { FieldFrame } from "./FieldFrame";
import { Input } from "./Input";
import { InputBox } from "./InputBox";

const COUNT_FROM = 0.8;

// `limit` counts and never cuts, so pasted text is not silently shortened.
export function TextField({
  value,
  onChange,
  label,
  hideLabel,
  hint,
  error,
  limit,
  password,
  multiline,
  grow,
  inputStyle,
  ...rest
}) {
  const { t } = useTranslation();
  const [isRevealed, setRevealed] = useState(false);
  const text = value ?? "";
  const used = [...text.trim()].length;

  const counter = used >= limit * COUNT_FROM && (
    <Words variant="note" tone={used > limit ? "danger" : "muted"}>
      {t("input.used", { used: formatNumber(used), limit: formatNumber(limit) })}
    </Words>
  );

  return (
    <FieldFrame {...{ label, hideLabel, hint, error, grow }} aside={counter}>
      <InputBox error={error}>
        <Input
          label={label}
          error={error}
          value={text}
          onChangeText={onChange}
          multiline={multiline}
          textAlignVertical={multiline ? "top" : "center"}
          {...(password && {
            secureTextEntry: !isRevealed,
            autoCapitalize: "none",
            autoCorrect: false,
          })}
          style={[multiline && styles.multiline, inputStyle]}
          {...rest}
        />
        {password && (
          <RoundButton
            icon={isRevealed ? EyeOff : Eye}
            label={t(isRevealed ? "input.hidePassword" : "input.showPassword")}
            onPress={() => setRevealed(!isRevealed)}
          />
        )}
      </InputBox>
    </FieldFrame>
  );
}

const styles = StyleSheet.create({ multiline: { minHeight: 112, paddingVertical: space.md } });
