import Plus from "lucide-react-native/icons/plus";
import { useTranslation } from "react-i18next";
import Sortable from "react-native-sortables";

import { motion, space } from "../../design";
import { LIMITS } from "../../domain/limits";
import { useStepsField } from "../../hooks/routines/useStepsField";
import { fieldError } from "../../utils/fieldError";
import { FieldFrame } from "../fields";
import { Button, Column } from "../ui";
import { StepRow } from "./StepRow";
import { StepSheet } from "./StepSheet";

export function StepsField({ form, scrollRef }) {
  const { t } = useTranslation("routines");
  const { steps, errors, addedId, openIndex, actions } = useStepsField(form);
  const isFull = steps.length >= LIMITS.steps;

  function renderStep({ item, index }) {
    const { label, seconds } = errors?.[index] ?? {};
    return (
      <StepRow
        {...item}
        number={index + 1}
        error={fieldError(label?.message) ?? (seconds && t("steps.badTimer"))}
        isNew={item.id === addedId}
        actions={actions}
      />
    );
  }

  return (
    <FieldFrame
      label={t("editor.steps")}
      hint={isFull && t("steps.full", { count: LIMITS.steps })}
      error={fieldError(errors?.message)}
    >
      <Column gap="sm">
        {steps.length > 0 && (
          <Sortable.Grid
            customHandle
            data={steps}
            renderItem={renderStep}
            rowGap={space.sm}
            scrollableRef={scrollRef}
            overDrag="vertical"
            dragActivationDelay={0}
            activationAnimationDuration={motion.quick}
            dropAnimationDuration={motion.steady}
            enableActiveItemSnap={false}
            activeItemScale={1.03}
            inactiveItemOpacity={1}
            itemEntering={null}
            itemExiting={null}
            onDragEnd={({ key, toIndex }) => actions.move(key, toIndex)}
          />
        )}
        <Button
          variant="quiet"
          icon={Plus}
          label={t("steps.add")}
          disabled={isFull}
          onPress={actions.add}
        />
      </Column>
      {openIndex >= 0 && <StepSheet steps={steps} index={openIndex} actions={actions} />}
    </FieldFrame>
  );
}
