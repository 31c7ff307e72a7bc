import { useMutation } from "@tanstack/react-query";

import { describeError } from "../../utils/describeError";
import { useSchemaForm } from "../useEditor";

/**
 * A form whose values go straight to the server. `fieldOf` names the field that each error code is
 * about; any other failure is `error`. `field(name)` gives a Field its props.
 */
export function useRequestForm({ schema, values, send, fieldOf = {}, onSent }) {
  const form = useSchemaForm(schema, values);
  // Not cached, since the values may hold a password.
  const request = useMutation({ mutationFn: (input) => send(input), gcTime: 0 });
  const faultyField = fieldOf[request.error?.code];

  const submit = form.handleSubmit((input) => {
    if (!request.isPending) request.mutate(input, { onSuccess: () => onSent?.(input) });
  });

  function field(name) {
    const fault = name === faultyField && {
      error: describeError(request.error),
      onChange: () => request.reset(),
    };
    return { control: form.control, name, onSubmitEditing: () => submit(), ...fault };
  }

  return {
    field,
    getValues: form.getValues,
    submit: () => submit(),
    isBusy: request.isPending,
    error: faultyField ? null : request.error,

    /** Props for a field whose return key moves on to `name`. */
    leadingTo: (name) => ({
      enterKeyHint: "next",
      submitBehavior: "submit",
      onSubmitEditing: () => form.setFocus(name),
    }),
  };
}
