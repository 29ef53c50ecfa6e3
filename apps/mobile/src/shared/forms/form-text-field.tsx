import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { TextField, type TextFieldProps } from "@/shared/ui/text-field";

type Props<Input extends FieldValues, Output> = Omit<TextFieldProps, "value" | "error"> & {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
};

export function FormTextField<Input extends FieldValues, Output>({
  control,
  name,
  onChangeText,
  ...props
}: Props<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onBlur, onChange } = field;
  return (
    <TextField
      {...props}
      error={fieldState.error?.message}
      onBlur={onBlur}
      onChangeText={(text) => {
        onChange(text);
        onChangeText?.(text);
      }}
      ref={ref}
      value={value}
    />
  );
}
