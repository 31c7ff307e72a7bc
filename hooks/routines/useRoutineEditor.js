import { useRef } from "react";

import { routineSchema } from "../../domain/schemas/routine";
import { iconAfterTyping } from "../../utils/routines";
import { useCommand } from "../useCommand";
import { useEditor } from "../useEditor";

export function useRoutineEditor({ routine, draft }) {
  const send = useCommand();
  const editor = useEditor({
    command: "routine.save",
    schema: routineSchema,
    record: routine,
    blank: draft,
  });
  const start = routine ?? draft;
  const lastTitle = useRef(start.title);
  const { id, form, exit } = editor;

  return {
    ...editor,

    // Return after the last step leaves an empty row, which is not worth an error.
    save() {
      const isWanted = (step) => step.label !== "" || start.steps.some((old) => old.id === step.id);
      const steps = form.getValues("steps");
      if (steps.length > 1 && !isWanted(steps.at(-1))) form.setValue("steps", steps.slice(0, -1));
      return editor.save();
    },

    suggestIcon(title) {
      form.setValue("icon", iconAfterTyping(form.getValues("icon"), lastTitle.current, title));
      lastTitle.current = title;
    },

    remove() {
      exit.leave();
      send("routine.delete", { id });
    },
  };
}
