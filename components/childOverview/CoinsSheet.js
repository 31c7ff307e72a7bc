import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { coinsFormSchema } from "../../domain/schemas/parentForms";
import { useCommand } from "../../hooks/useCommand";
import { useSchemaForm } from "../../hooks/useEditor";
import { showToast } from "../../services/toast";
import { FormSheet } from "../editor";
import { Field, Stepper, TextField } from "../fields";
import { Button, Chip, Row } from "../ui";

const SIGNS = { give: 1, take: -1 };

/** `way` is "give" or "take". */
export function CoinsSheet({ child: { id, name, coinBalance }, way, onClose }) {
  const { t } = useTranslation("today");
  const send = useCommand();
  const { control, formState, handleSubmit, setValue } = useSchemaForm(coinsFormSchema, {
    amount: 1,
    reason: "",
  });
  const asked = SIGNS[way] * (useWatch({ control, name: "amount" }) || 0);
  const change = Math.max(asked, -coinBalance);

  const adjust = handleSubmit(async ({ reason }) => {
    if (!(await send("coins.adjust", { childId: id, amount: change, reason }))) return;
    onClose();
    showToast({ message: t(`purse.${way}.done`, { name, count: Math.abs(change) }) });
  });

  return (
    <FormSheet
      title={t(`purse.${way}.title`, { name })}
      hasEdits={formState.dirtyFields.reason}
      onClose={onClose}
      footer={
        <Button
          large
          label={t(`purse.${way}.confirm`)}
          busy={formState.isSubmitting}
          onPress={() => adjust()}
        />
      }
    >
      <Field
        control={control}
        name="amount"
        as={Stepper}
        label={t("purse.amount")}
        hint={t("purse.after", { name, count: coinBalance + change })}
        min={1}
        max={LIMITS.price}
      />
      <Field
        control={control}
        name="reason"
        as={TextField}
        label={t("purse.reason")}
        hint={t("purse.reasonHint", { name })}
        limit={LIMITS.note}
      />
      <Row wrap gap="sm">
        {t(`purse.${way}.reasons`, { returnObjects: true }).map((reason) => (
          <Chip
            key={reason}
            role="button"
            label={reason}
            onPress={() => setValue("reason", reason, { shouldValidate: true })}
          />
        ))}
      </Row>
    </FormSheet>
  );
}
