import CloudOff from "lucide-react-native/icons/cloud-off";
import { useTranslation } from "react-i18next";

import { useFamilyState } from "../../context/FamilyContext";
import { Pill } from "../ui";

export function OfflineChip(props) {
  const { t } = useTranslation();
  const isOffline = useFamilyState((state) => state.isOffline);
  return isOffline ? <Pill role="status" icon={CloudOff} label={t("offline")} {...props} /> : null;
}
