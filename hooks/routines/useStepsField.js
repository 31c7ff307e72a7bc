import { useMemo, useState } from "react";
import { useController } from "react-hook-form";
import { useTranslation } from "react-i18next";

import { LIMITS } from "../../domain/limits";
import { blankStep, renumbered, withStepAt } from "../../domain/routines";
import { announce } from "../../services/announce";
import { newId } from "../../services/random";
import { iconAfterTyping } from "../../utils/routines";

/**
 * The steps as one field, changed by id. The sortable list renders a row a moment after its index
 * changes, so a field named by index would briefly belong to another step.
 */
export function useStepsField({ control, getValues }) {
  const { t } = useTranslation("routines");
  const { field, fieldState } = useController({ control, name: "steps" });
  const { value: steps, onChange } = field;
  const [addedId, setAddedId] = useState(null);
  const [openId, setOpenId] = useState(null);

  const actions = useMemo(() => {
    const current = () => getValues("steps");
    const find = (id) => current().find((step) => step.id === id);
    const write = (next) => onChange(renumbered(next));
    const change = (id, fields) =>
      write(current().map((step) => (step.id === id ? { ...step, ...fields } : step)));

    function add() {
      const step = blankStep(newId());
      setAddedId(step.id);
      write([...current(), step]);
    }

    return {
      add,
      change,
      open: setOpenId,
      close: () => setOpenId(null),
      remove: (id) => write(current().filter((step) => step.id !== id)),

      rename(id, label) {
        const before = find(id);
        change(id, { label, icon: iconAfterTyping(before.icon, before.label, label) });
      },

      move(id, index) {
        write(withStepAt(current(), find(id), index));
        announce(t("steps.place", { number: index + 1, count: current().length }));
      },

      /** Return in the last step starts the next, so a whole list is typed without a tap. */
      addAfter(id) {
        const last = current().at(-1);
        if (last.id === id && last.label.trim() && current().length < LIMITS.steps) add();
      },
    };
  }, [getValues, onChange, t]);

  return {
    steps,
    errors: fieldState.error,
    addedId,
    openIndex: steps.findIndex((step) => step.id === openId),
    actions,
  };
}
