import CircleAlert from "lucide-react-native/icons/circle-alert";
import CircleCheck from "lucide-react-native/icons/circle-check";
import CloudOff from "lucide-react-native/icons/cloud-off";
import Hourglass from "lucide-react-native/icons/hourglass";
import Info from "lucide-react-native/icons/info";
import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { announce } from "../../services/announce";
import { Banner } from "../ui";

const PLAIN = { tone: "neutral", icon: Info };
const WAITING = { tone: "coin", icon: Hourglass };
const WRONG = { tone: "danger", icon: CircleAlert };

const LOOKS = {
  active: { tone: "good", icon: CircleCheck },
  offline: { tone: "neutral", icon: CloudOff },
  pending: WAITING,
  unconfirmed: WAITING,
  failed: WRONG,
  rejected: WRONG,
  inUse: WRONG,
};

export function PurchaseNotice({ notice, action }) {
  const { t } = useTranslation("premium");
  const message = t(`notice.${notice}`);

  useEffect(() => {
    announce(message);
  }, [message]);

  return <Banner {...(LOOKS[notice] ?? PLAIN)} role="note" message={message} action={action} />;
}
