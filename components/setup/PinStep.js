import { useTranslation } from "react-i18next";

import { NewPin } from "../pin";
import { Words } from "../ui";
import { SetupPage } from "./SetupPage";

export function PinStep({ onChosen, onBack }) {
  const { t } = useTranslation("account");
  const header = (
    <Words variant="title" heading={1} center>
      {t("setup.pin.title")}
    </Words>
  );
  return (
    <SetupPage step="pin" pose="thinking" onBack={onBack}>
      <NewPin header={header} prompt={t("setup.pin.message")} onChosen={onChosen} />
    </SetupPage>
  );
}
