import UserPlus from "lucide-react-native/icons/user-plus";
import { useTranslation } from "react-i18next";

import { useAddChild } from "../../hooks/children/useAddChild";
import { Blank } from "../ui";

export function NoChildren() {
  const { t } = useTranslation("today");
  const addChild = useAddChild();
  return (
    <Blank
      title={t("noChildren.title")}
      message={t("noChildren.message")}
      action={{ icon: UserPlus, label: t("noChildren.action"), onPress: addChild }}
    />
  );
}
