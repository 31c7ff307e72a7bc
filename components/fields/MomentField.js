import X from "lucide-react-native/icons/x";
import { useTranslation } from "react-i18next";

import { RoundButton } from "../ui";
import { FieldFrame } from "./FieldFrame";
import { InputBox } from "./InputBox";
import { MomentInput } from "./MomentInput";

export function TimeField(props) {
  return <MomentField mode="time" {...props} />;
}

export function DateField(props) {
  return <MomentField mode="date" {...props} />;
}

function MomentField(input) {
  const { t } = useTranslation();
  const { label, error, value, onChange, clearable } = input;
  return (
    <FieldFrame label={label} error={error}>
      <InputBox error={error}>
        <MomentInput {...input} />
        {clearable && value ? (
          <RoundButton
            icon={X}
            label={t("input.clear", { label })}
            onPress={() => onChange(null)}
          />
        ) : null}
      </InputBox>
    </FieldFrame>
  );
}
