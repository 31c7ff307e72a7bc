import Volume2 from "lucide-react-native/icons/volume-2";
import { memo } from "react";
import { useTranslation } from "react-i18next";

import { sayAloud } from "../../services/speech";
import { RoundButton } from "../ui";

export const SayButton = memo(function SayButton({ words, ...rest }) {
  const { t } = useTranslation("child");
  return (
    <RoundButton
      size="child"
      icon={Volume2}
      label={t("say", { words })}
      onPress={() => sayAloud(words)}
      {...rest}
    />
  );
});
