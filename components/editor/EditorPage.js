import { useFormState } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { goBack } from "../../services/navigation";
import { Button, Page } from "../ui";
import { DiscardSheet } from "./DiscardSheet";

export function EditorPage({ editor, children, ...page }) {
  return (
    <Page onClose={() => goBack()} actions={<SaveButton editor={editor} />} {...page}>
      {children}
      <DiscardSheet exit={editor.exit} />
    </Page>
  );
}

function SaveButton({ editor: { control, save } }) {
  const { t } = useTranslation();
  const { isSubmitting } = useFormState({ control });
  return <Button label={t("save")} busy={isSubmitting} onPress={() => save()} />;
}
