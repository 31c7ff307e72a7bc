import RotateCw from "lucide-react-native/icons/rotate-cw";
import { useTranslation } from "react-i18next";

import { Blank } from "./Blank";

export function Trouble({ title, message, onRetry, busy, ...rest }) {
  const { t } = useTranslation();
  return (
    <Blank
      role="alert"
      pose="thinking"
      title={title ?? t("trouble.title")}
      message={message ?? t("trouble.message")}
      action={onRetry && { label: t("retry"), icon: RotateCw, busy, onPress: () => onRetry() }}
      {...rest}
    />
  );
}
