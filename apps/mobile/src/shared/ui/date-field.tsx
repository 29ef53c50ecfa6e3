import type { ReactNode } from "react";

import { useServices } from "@/shared/runtime/runtime";
import type { DatePickerProps } from "@/shared/services/services";

import { FieldRow } from "./field-row";

export function DateField({ error, ...picker }: DatePickerProps & { error?: string }): ReactNode {
  const { DatePicker } = useServices();
  return (
    <FieldRow error={error} label={picker.label}>
      <DatePicker {...picker} />
    </FieldRow>
  );
}
