import { useTranslation } from "react-i18next";

import { weekdaysFrom } from "../../domain/days";
import { familyNameSchema } from "../../domain/schemas/accountForms";
import { useCommand } from "../../hooks/useCommand";
import { useSchemaForm } from "../../hooks/useEditor";
import { formatWeekday } from "../../utils/format";
import { FamilyNameField } from "../account";
import { FormSheet } from "../editor";
import { Button, Sheet } from "../ui";
import { ChoiceList } from "./ChoiceList";

// Nearly every week starts on Saturday, Sunday or Monday, so those three come first.
const WEEKDAYS = weekdaysFrom(6);

export function RenameSheet({ name, onClose }) {
  const { t } = useTranslation("settings");
  const form = useSchemaForm(familyNameSchema, { name });
  const save = form.handleSubmit(useFamilyUpdate(onClose));
  return (
    <FormSheet title={t("family.rename")} hasEdits={form.formState.isDirty} onClose={onClose}>
      <FamilyNameField control={form.control} enterKeyHint="done" onSubmitEditing={() => save()} />
      <Button large label={t("save")} onPress={() => save()} />
    </FormSheet>
  );
}

export function WeekStartSheet({ weekday, onClose }) {
  const { t } = useTranslation("settings");
  const update = useFamilyUpdate(onClose);
  return (
    <Sheet title={t("family.weekStart")} onClose={onClose}>
      <ChoiceList
        bare
        label={t("family.weekStart")}
        options={WEEKDAYS.map((value) => ({ value, label: formatWeekday(value) }))}
        value={weekday}
        onChange={(weekStartsOn) => update({ weekStartsOn })}
      />
    </Sheet>
  );
}

function useFamilyUpdate(onSaved) {
  const send = useCommand();
  return async (changes) => {
    if (await send("family.update", changes)) onSaved();
  };
}
