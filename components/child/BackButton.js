import ArrowLeft from "lucide-react-native/icons/arrow-left";
import { useTranslation } from "react-i18next";

import { RoundButton } from "../ui";

export function BackButton({ onPress }) {
  const { t } = useTranslation();
  return <RoundButton size="child" icon={ArrowLeft} label={t("back")} onPress={onPress} />;
}
