import { minTouchSize, radius } from "@draftinee/design-tokens";
import { setDay } from "date-fns/setDay";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Calendar, type DateData } from "react-native-calendars";

import { formatDate } from "@/shared/i18n/format";
import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { formatWeekdayInitial } from "../format-journal";
import { t } from "../translator";

const CALENDAR_THEME = { calendarBackground: "transparent", weekVerticalMargin: 0 };
const WEEKDAY_INDEXES = [0, 1, 2, 3, 4, 5, 6];

type DayProps = {
  date?: DateData;
  marking?: { marked?: boolean; selected?: boolean };
  state?: string;
  onPress?: (date?: DateData) => void;
};

function CalendarDay({ date, marking, state, onPress }: DayProps): ReactNode {
  const colors = useColors();
  if (!date) return null;
  const isFuture = state === "disabled";
  const plainColor = isFuture ? "textSecondary" : "textPrimary";
  const markedColor = marking?.selected ? "onAction" : "accent";
  return (
    <Touchable
      accessibilityState={{ selected: marking?.selected }}
      aria-label={t(marking ? "day_logged" : "day_empty", { date: formatDate(date.dateString) })}
      disabled={isFuture}
      onPress={() => onPress?.(date)}
      style={styles.day}
    >
      <View
        style={[
          styles.circle,
          marking && { backgroundColor: marking.selected ? colors.action : colors.surfaceRaised },
          state === "today" && { borderColor: colors.outline },
        ]}
      >
        <Text
          color={marking ? markedColor : plainColor}
          maxFontSizeMultiplier={1.3}
          variant={marking ? "bodyStrong" : "body"}
        >
          {date.day}
        </Text>
      </View>
    </Touchable>
  );
}

function WeekdayRow(): ReactNode {
  return (
    <View aria-hidden style={styles.weekdays}>
      {WEEKDAY_INDEXES.map((index) => (
        <Text
          align="center"
          color="textSecondary"
          key={index}
          style={styles.weekday}
          variant="caption"
        >
          {formatWeekdayInitial(setDay(new Date(), index))}
        </Text>
      ))}
    </View>
  );
}

type Props = {
  month: string;
  today: string;
  loggedDates: string[];
  selectedDate: string | undefined;
  onDatePress: (date: string) => void;
};

export function MonthCalendar({
  month,
  today,
  loggedDates,
  selectedDate,
  onDatePress,
}: Props): ReactNode {
  const markedDates = Object.fromEntries(
    loggedDates.map((date) => [date, { marked: true, selected: date === selectedDate }]),
  );
  return (
    <Calendar
      customHeader={WeekdayRow}
      dayComponent={CalendarDay}
      hideExtraDays
      initialDate={`${month}-01`}
      markedDates={markedDates}
      maxDate={today}
      onDayPress={({ dateString }) => onDatePress(dateString)}
      style={styles.calendar}
      theme={CALENDAR_THEME}
    />
  );
}

const styles = StyleSheet.create({
  calendar: { paddingLeft: 0, paddingRight: 0 },
  weekdays: { flexDirection: "row" },
  weekday: { flex: 1 },
  day: {
    alignItems: "center",
    alignSelf: "stretch",
    height: minTouchSize,
    justifyContent: "center",
  },
  circle: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radius.pill,
    borderWidth: 1,
    height: 36,
    justifyContent: "center",
    width: 36,
  },
});
