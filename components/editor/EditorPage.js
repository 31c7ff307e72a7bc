import { startTransition, useState } from "react";
import { useTranslation } from "react-i18next";

import { goBack } from "../../services/navigation";
import { Button, Page } from "../ui";
import { DiscardSheet } from "./DiscardSheet";

export function EditorPage({ editor, children, ...page }) {
  return (
    <Page onClose={() => goBack()} actions={<SaveButton save={editor.save} />} {...page}>
      {children}
      <DiscardSheet exit={editor.exit} />
    </Page>
  );
}

function SaveButton({ save }) {
  const { t } = useTranslation();
  const [isSaving, setSaving] = useState(false);

  function press() {
    // Most saves have left the screen before the spinner gets its turn.
    startTransition(() => setSaving(true));
    return save().finally(() => setSaving(false));
  }

  return <Button label={t("save")} busy={isSaving} onPress={press} />;
}
