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
  const lastTitle = useRef((routine ?? draft).title);
  const { id, form, exit } = editor;

  return {
    ...editor,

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
