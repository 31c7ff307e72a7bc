import CircleAlert from "lucide-react-native/icons/circle-alert";
import { useTranslation } from "react-i18next";

import { formatList } from "../../utils/format";
import { Banner } from "../ui";

const FIELD_ORDER = [
  "icon",
  "title",
  "childIds",
  "days",
  "startTime",
  "reminderTime",
  "coinValue",
  "steps",
];

/** The form is longer than a screen, so what blocks Save is also said where it always shows. */
export function SaveBlockers({ errors }) {
  const { t } = useTranslation("routines");
  const needs = FIELD_ORDER.filter((name) => errors[name]).map((name) =>
    t(`blocked.${name}`, { context: errors[name].message?.split(":")[0] }),
  );
  return (
    <Banner
      tone="danger"
      icon={CircleAlert}
      message={t("blocked.message", { needs: formatList(needs) })}
    />
  );
}
