import { useTranslation } from "react-i18next";

import { NewPin, PadHeading } from "../pin";
import { SetupPage } from "./SetupPage";

export function PinStep({ onChosen, onBack }) {
  const { t } = useTranslation("account");
  const header = <PadHeading title={t("setup.pin.title")} />;
  return (
    <SetupPage step="pin" pose="thinking" onBack={onBack}>
      <NewPin header={header} prompt={t("setup.pin.message")} onChosen={onChosen} />
    </SetupPage>
  );
}
