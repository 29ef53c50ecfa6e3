import type { ReactNode } from "react";
import { useController, type Control, type FieldPath, type FieldValues } from "react-hook-form";

import { DateField } from "@/shared/ui/date-field";

type Props<Input extends FieldValues, Output> = {
  control: Control<Input, unknown, Output>;
  /** A field that holds an ISO timestamp. */
  name: FieldPath<Input>;
  dateLabel: string;
  timeLabel: string;
};

export function FormDateTimeField<Input extends FieldValues, Output>({
  control,
  name,
  dateLabel,
  timeLabel,
}: Props<Input, Output>): ReactNode {
  const { field, fieldState } = useController({ control, name });
  const picker = {
    value: new Date(field.value),
    onChange: (date: Date) => field.onChange(date.toISOString()),
  };

  return (
    <>
      <DateField {...picker} label={dateLabel} mode="date" />
      <DateField {...picker} error={fieldState.error?.message} label={timeLabel} mode="time" />
    </>
  );
}
