import { useLocalSearchParams } from "expo-router";
import { useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { daysBetween } from "../../domain/days";
import { groupBreaks, isExcusedAlready, usualRanges } from "../../domain/daysOff";
import { day } from "../../domain/schemas/fields";
import { breakFormSchema } from "../../domain/schemas/parentForms";
import { newId } from "../../services/random";
import { showToast } from "../../services/toast";
import { useAddressedChildIds } from "../children/useAddressedChildIds";
import { useToday } from "../useClock";
import { useCommand } from "../useCommand";
import { useSchemaForm } from "../useEditor";
import { useListed, useTable } from "../useRecords";

export function useDaysOff() {
  const today = useToday();
  const daysOff = [...useTable("daysOff").values()];
  return { breaks: groupBreaks(daysOff, today), form: useBreakForm(daysOff, today) };
}

function useBreakForm(daysOff, today) {
  const { t } = useTranslation("today");
  const send = useCommand();
  const firstDay = day.catch(today).parse(useLocalSearchParams().date);
  const { control, handleSubmit, setValue, trigger } = useSchemaForm(breakFormSchema, {
    childIds: useAddressedChildIds(),
    from: firstDay,
    to: firstDay,
    routineId: null,
  });
  const { childIds, from, to } = useWatch({ control });
  const set = (name, value) => setValue(name, value, { shouldValidate: true });

  const save = handleSubmit(async ({ childIds: chosen, ...range }) => {
    const inputs = chosen
      .map((childId) => ({ id: newId(), childId, ...range }))
      .filter((input) => !isExcusedAlready(input, daysOff));
    if (inputs.length === 0) showToast({ message: t("daysOff.already") });
    else if (await send("dayOff.save", inputs)) showToast({ message: t("daysOff.added") });
  });

  return {
    control,
    save,
    dayCount: from && from < to ? daysBetween(from, to) + 1 : 1,
    routines: useListed("routines").filter(
      (routine) => routine.active && childIds.every((id) => routine.childIds.includes(id)),
    ),
    ranges: Object.entries(usualRanges(today)).map(([name, range]) => ({
      name,
      isChosen: range.from === from && range.to === to,
      choose() {
        set("from", range.from);
        set("to", range.to);
      },
    })),
    coverAllRoutines: () => set("routineId", null),
    keepEndAfter: (first) => set("to", first > to ? first : to),
    checkEnd: () => trigger("to"),
  };
}
