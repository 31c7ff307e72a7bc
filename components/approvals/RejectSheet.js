import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { rejectFormSchema } from "../../domain/schemas/parentForms";
import { useRunActions } from "../../hooks/approvals/useRunActions";
import { useSchemaForm } from "../../hooks/useEditor";
import { toggled } from "../../utils/toggled";
import { FormSheet } from "../editor";
import { Field, FieldFrame, TextField } from "../fields";
import { Button, Chip, Row, Words } from "../ui";

export function RejectSheet({ run, routine, child: { name }, onClose, onSent = onClose }) {
  const { t } = useTranslation("approvals");
  const { reject } = useRunActions();
  const { control, formState, handleSubmit } = useSchemaForm(rejectFormSchema, {
    note: "",
    stepIds: [],
  });
  const sendBack = handleSubmit(async (values) => (await reject(run, values)) && onSent());

  return (
    <FormSheet
      title={t("sendBack.title", { name })}
      hasEdits={formState.dirtyFields.note}
      onClose={onClose}
      footer={<Button large label={t("sendBack.confirm")} onPress={() => sendBack()} />}
    >
      <Words tone="muted">{t("sendBack.message", { name, title: routine.title })}</Words>
      <Field
        control={control}
        name="note"
        as={TextField}
        label={t("sendBack.note")}
        placeholder={t("sendBack.noteExample")}
        hint={t("sendBack.noteHint")}
        limit={LIMITS.note}
      />
      <Field
        control={control}
        name="stepIds"
        as={StepChoices}
        label={t("sendBack.steps")}
        steps={routine.steps}
      />
    </FormSheet>
  );
}

function StepChoices({ steps, label, value, onChange }) {
  return (
    <FieldFrame label={label}>
      <Row wrap gap="sm" role="group" aria-label={label}>
        {steps.map((step) => (
          <Chip
            key={step.id}
            emoji={step.icon}
            label={step.label}
            selected={value.includes(step.id)}
            onPress={() => onChange(toggled(value, step.id))}
          />
        ))}
      </Row>
    </FieldFrame>
  );
}
