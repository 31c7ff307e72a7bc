import { router } from "expo-router";
import Smile from "lucide-react-native/icons/smile";
import { useTranslation } from "react-i18next";

import { Button, RoundButton } from "../ui";

export function HandOverButton({ compact, prominent }) {
  const { t } = useTranslation("shell");
  const handOver = { icon: Smile, label: t("childView"), onPress: () => router.replace("/who") };

  if (compact) return <RoundButton {...handOver} tone={prominent ? "accent" : "neutral"} />;
  return <Button {...handOver} pill={prominent} variant={prominent ? "primary" : "quiet"} />;
}
