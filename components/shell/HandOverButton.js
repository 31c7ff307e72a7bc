import { router } from "expo-router";
import Smile from "lucide-react-native/icons/smile";
import { useTranslation } from "react-i18next";

import { Button, RoundButton } from "../ui";

export function HandOverButton({ compact, ...rest }) {
  const { t } = useTranslation("shell");
  const Control = compact ? RoundButton : Button;
  return (
    <Control icon={Smile} label={t("childView")} onPress={() => router.replace("/who")} {...rest} />
  );
}
