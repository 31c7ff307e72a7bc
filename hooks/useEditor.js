import { standardSchemaResolver } from "@hookform/resolvers/standard-schema";
import isEqual from "fast-deep-equal";
import { useState } from "react";
import { useForm } from "react-hook-form";

import { newId } from "../services/random";
import { useCommand } from "./useCommand";
import { useGuardedExit } from "./useGuardedExit";

export function useSchemaForm(schema, defaultValues) {
  return useForm({ resolver: standardSchemaResolver(schema), defaultValues });
}

/**
 * A screen that edits `record`, or makes one from `blank`, with the command's own schema. Only the
 * fields that changed are sent, so another parent's edit to the rest holds.
 */
export function useEditor({ command, schema, record, blank, hasOtherEdits = false, onSaved }) {
  const send = useCommand();
  const [{ id, before }] = useState(() => ({ id: record?.id ?? newId(), before: record }));
  const fields = Object.keys(schema.shape);
  const form = useSchemaForm(schema, pick(before ?? blank, fields));
  const exit = useGuardedExit(form.formState.isDirty || hasOtherEdits);

  async function sendChanges(values) {
    const changed = fields.filter((name) => !isEqual(values[name], before?.[name]));
    const isSaved = changed.length === 0 || (await send(command, { id, ...pick(values, changed) }));
    if (!isSaved) return;
    await onSaved?.({ id, ...values });
    exit.leave();
  }

  // handleSubmit renders every field twice, which is only worth it when there are errors to show.
  function save() {
    const { success, data } = schema.safeParse(form.getValues());
    return success ? sendChanges(data) : form.handleSubmit(sendChanges)();
  }

  return { id, isNew: !before, form, control: form.control, save, exit };
}

function pick(source, names) {
  return Object.fromEntries(names.map((name) => [name, source[name]]));
}
