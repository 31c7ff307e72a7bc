import { useState } from "react";
import { useTranslation } from "react-i18next";

import { useStartKey } from "../../hooks/diary/useStartKey";
import { Banner, Button, Column, ConfirmSheet, Words } from "../ui";

export function NewKey() {
  const { t } = useTranslation("diary");
  const start = useStartKey();
  const [isAsking, setAsking] = useState(false);
  return (
    <Column align="center" gap="none">
      <Words tone="muted" center>
        {t("newKey.question")}
      </Words>
      <Button variant="text" label={t("newKey.action")} onPress={() => setAsking(true)} />
      <ConfirmSheet
        danger
        visible={isAsking}
        title={t("newKey.title")}
        message={t("newKey.message")}
        confirmLabel={t("newKey.confirm")}
        busy={start.isPending}
        onConfirm={() => start.mutate()}
        onClose={() => setAsking(false)}
      >
        {start.isError && <Banner tone="danger" message={t("pending.failed")} />}
      </ConfirmSheet>
    </Column>
  );
}
