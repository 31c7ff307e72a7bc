import { useTranslation } from "react-i18next";

import { Button } from "./Button";
import { Sheet } from "./Sheet";
import { Column } from "./Stack";
import { Words } from "./Words";

export function ConfirmSheet({
  message,
  confirmLabel,
  cancelLabel,
  danger,
  busy,
  disabled,
  onConfirm,
  onClose,
  children,
  ...rest
}) {
  const { t } = useTranslation();
  return (
    <Sheet onClose={onClose} {...rest}>
      {message ? <Words tone="muted">{message}</Words> : null}
      {children}
      <Column gap="sm">
        <Button
          large
          label={confirmLabel}
          variant={danger ? "danger" : "primary"}
          busy={busy}
          disabled={disabled}
          onPress={onConfirm}
        />
        <Button large label={cancelLabel ?? t("cancel")} variant="quiet" onPress={onClose} />
      </Column>
    </Sheet>
  );
}
