import { useEffect } from "react";
import { useTranslation } from "react-i18next";

import { FormSubmit } from "../account";
import { ChildFields } from "../children";
import { SetupPage } from "./SetupPage";

export function ChildStep({ form: { control, setFocus }, onBack, ...creation }) {
  const { t } = useTranslation("account");
  useEffect(() => {
    setFocus("name");
  }, [setFocus]);

  return (
    <SetupPage
      step="child"
      pose={null}
      title={t("setup.child.title")}
      message={t("setup.child.message")}
      onBack={onBack}
    >
      <ChildFields control={control} onSubmit={creation.submit} />
      <FormSubmit form={creation} label={t("setup.child.action")} />
    </SetupPage>
  );
}
