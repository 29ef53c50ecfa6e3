import DateTimePicker, { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import type { ReactNode } from "react";
import { Platform } from "react-native";

import { formatDate, formatTime } from "@/shared/i18n/format";
import type { DatePickerProps } from "@/shared/services/services";
import { useColors, useThemeName } from "@/shared/theme/theme";
import { Button } from "@/shared/ui/button";

function IosDatePicker({ label, onChange, ...options }: DatePickerProps): ReactNode {
  return (
    <DateTimePicker
      {...options}
      accessibilityLabel={label}
      accentColor={useColors().accent}
      display="compact"
      onValueChange={(_event, date) => onChange(date)}
      themeVariant={useThemeName()}
    />
  );
}

/** Android's picker is a dialog, so a button shows the value and opens it. */
function AndroidDatePicker({ label, onChange, ...options }: DatePickerProps): ReactNode {
  const text = options.mode === "date" ? formatDate(options.value) : formatTime(options.value);
  return (
    <Button
      accessibilityLabel={`${label}, ${text}`}
      isCompact
      label={text}
      onPress={() =>
        DateTimePickerAndroid.open({ ...options, onValueChange: (_event, date) => onChange(date) })
      }
      variant="secondary"
    />
  );
}

export const DatePicker = Platform.OS === "ios" ? IosDatePicker : AndroidDatePicker;
