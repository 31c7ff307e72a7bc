import { memo } from "react";
import { useController } from "react-hook-form";

import { fieldError } from "../../utils/fieldError";

export const Field = memo(function Field({ control, name, as: Control, onChange, ...rest }) {
  const { field, fieldState } = useController({ control, name });

  function change(value) {
    field.onChange(value);
    onChange?.(value);
  }

  return (
    <Control {...field} onChange={change} error={fieldError(fieldState.error?.message)} {...rest} />
  );
});
