import House from "lucide-react-native/icons/house";
import { useTranslation } from "react-i18next";

import { ChildFrame, SwitchAvatar } from "../child";
import { Blank, Row } from "../ui";

export function NotToday({ onLeave }) {
  const { t } = useTranslation("checklist");
  return (
    <ChildFrame
      header={
        <Row>
          <SwitchAvatar />
        </Row>
      }
    >
      <Blank
        chunky
        level={1}
        pose="sleeping"
        title={t("notToday.title")}
        message={t("notToday.message")}
        action={{ label: t("finish.home"), icon: House, onPress: onLeave }}
      />
    </ChildFrame>
  );
}
