import { useTranslation } from "react-i18next";

import { goBack } from "../../services/navigation";
import { Button, Page } from "../ui";
import { DiscardSheet } from "./DiscardSheet";

export function EditorPage({ editor, children, ...page }) {
  const { t } = useTranslation();
  const { isSubmitting } = editor.form.formState;
  return (
    <Page
      onClose={() => goBack()}
      actions={<Button label={t("save")} busy={isSubmitting} onPress={() => editor.save()} />}
      {...page}
    >
      {children}
      <DiscardSheet exit={editor.exit} />
    </Page>
  );
}
