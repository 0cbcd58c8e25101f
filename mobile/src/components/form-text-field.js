import { useController } from "react-hook-form";

import { TextField } from "@/components/text-field";

/** A TextField bound to the react-hook-form field `name`. Shows `errorMessage` while invalid. */
export function FormTextField({ control, name, errorMessage, ...textFieldProps }) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? errorMessage : undefined}
      {...textFieldProps}
    />
  );
}
