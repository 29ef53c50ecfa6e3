import { minTouchSize, radius, space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { Button } from "@/shared/ui/button";
import { ChipGroup } from "@/shared/ui/chip-group";
import { Sheet } from "@/shared/ui/sheet";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { formatShortMonth } from "../format-journal";
import { getYear, listTwelveMonths } from "../months";
import { useLoggedYears, useStats } from "../stats/use-stats";
import { t } from "../translator";

type CellProps = {
  month: string;
  count: number | undefined;
  isSelected: boolean;
  isFuture: boolean;
  onPress: () => void;
};

function MonthCell({ month, count, isSelected, isFuture, onPress }: CellProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      accessibilityState={{ selected: isSelected }}
      disabled={isFuture}
      onPress={onPress}
      style={[
        styles.cell,
        !isFuture && { borderColor: isSelected ? colors.accent : colors.divider },
        count !== undefined && { backgroundColor: colors.surfaceRaised },
      ]}
    >
      <Text color={isFuture ? "textSecondary" : "textPrimary"}>{formatShortMonth(month)}</Text>
      {count !== undefined && (
        <Text align="center" color="accent" variant="caption">
          {t("film_count", { count })}
        </Text>
      )}
    </Touchable>
  );
}

type Props = {
  month: string;
  currentMonth: string;
  onChange: (month: string) => void;
  onDismiss: () => void;
};

export function MonthSheet({ month, currentMonth, onChange, onDismiss }: Props): ReactNode {
  const [year, setYear] = useState(getYear(month));
  const loggedMonths = useStats().data?.months;
  const years = useLoggedYears([currentMonth, month]);

  function chooseMonth(nextMonth: string): void {
    onChange(nextMonth);
    onDismiss();
  }

  return (
    <Sheet onDismiss={onDismiss} title={t("jump_title")}>
      <ChipGroup
        label={t("jump_year")}
        onChange={setYear}
        options={years.map((value) => ({ value, label: String(value) }))}
        value={year}
      />
      <View style={styles.grid}>
        {listTwelveMonths(`${year}-12`).map((cellMonth) => (
          <MonthCell
            count={loggedMonths?.find((item) => item.month === cellMonth)?.count}
            isFuture={cellMonth > currentMonth}
            isSelected={cellMonth === month}
            key={cellMonth}
            month={cellMonth}
            onPress={() => chooseMonth(cellMonth)}
          />
        ))}
      </View>
      <Button
        isCompact
        label={t("jump_today")}
        onPress={() => chooseMonth(currentMonth)}
        variant="secondary"
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", gap: space[2] },
  cell: {
    alignItems: "center",
    borderColor: "transparent",
    borderRadius: radius.input,
    borderWidth: 1,
    // Four cells and their gaps fill a row.
    flexBasis: "21%",
    flexGrow: 1,
    justifyContent: "center",
    minHeight: minTouchSize + space[2],
  },
});
