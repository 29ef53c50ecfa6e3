import { minTouchSize, radius, space, textStyles } from "@draftinee/design-tokens";
import type { ReactNode } from "react";

import { formatIsoDate } from "@/shared/i18n/format";
import type { DatePickerProps } from "@/shared/services/services";
import { useColors, useThemeName } from "@/shared/theme/theme";

export function BrowserDatePicker({ label, mode, value, onChange }: DatePickerProps): ReactNode {
  const colors = useColors();
  const parts = { date: formatIsoDate(value), time: value.toTimeString().slice(0, 5) };

  function changePart(text: string): void {
    const nextParts = { ...parts, [mode]: text };
    const nextValue = new Date(`${nextParts.date}T${nextParts.time}`);
    if (!Number.isNaN(nextValue.getTime())) onChange(nextValue);
  }

  return (
    <input
      aria-label={label}
      onChange={(event) => changePart(event.target.value)}
      style={{
        background: colors.surfaceRaised,
        border: 0,
        borderRadius: radius.input,
        color: colors.textPrimary,
        colorScheme: useThemeName(),
        fontFamily: textStyles.body.fontFamily,
        fontSize: textStyles.body.fontSize,
        height: minTouchSize,
        paddingInline: space[3],
      }}
      type={mode}
      value={parts[mode]}
    />
  );
}
