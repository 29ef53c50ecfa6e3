import { minTouchSize, space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Button } from "@/shared/ui/button";
import { ChipGroup } from "@/shared/ui/chip-group";
import { Icon } from "@/shared/ui/icon";
import { IconButton } from "@/shared/ui/icon-button";
import { Section } from "@/shared/ui/section";
import { Sheet } from "@/shared/ui/sheet";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { formatMonthYear, formatShortMonth } from "./format-journal";
import { getYear, listTwelveMonths, shiftMonth } from "./months";
import { t } from "./translator";
import { useLoggedYears } from "./use-stats";

type Props = { month: string; currentMonth: string; onChange: (month: string) => void };

function MonthSheet({
  month,
  currentMonth,
  onChange,
  onDismiss,
}: Props & { onDismiss: () => void }): ReactNode {
  const [year, setYear] = useState(getYear(month));
  const yearOptions = useLoggedYears([currentMonth, month]).map((value) => ({
    value,
    label: String(value),
  }));
  const monthOptions = listTwelveMonths(`${year}-12`)
    .filter((value) => value <= currentMonth)
    .map((value) => ({ value, label: formatShortMonth(value) }));

  function chooseMonth(nextMonth: string): void {
    onChange(nextMonth);
    onDismiss();
  }

  return (
    <Sheet onDismiss={onDismiss} title={t("jump_title")}>
      <Section title={t("jump_year")}>
        <ChipGroup label={t("jump_year")} onChange={setYear} options={yearOptions} value={year} />
      </Section>
      <Section title={t("jump_month")}>
        <ChipGroup
          label={t("jump_month")}
          onChange={chooseMonth}
          options={monthOptions}
          value={month}
        />
      </Section>
      <Button
        isCompact
        label={t("jump_today")}
        onPress={() => chooseMonth(currentMonth)}
        variant="secondary"
      />
    </Sheet>
  );
}

export function MonthHeader({ onSearch, ...props }: Props & { onSearch: () => void }): ReactNode {
  const { month, currentMonth, onChange } = props;
  const [isChoosing, setIsChoosing] = useState(false);
  const title = formatMonthYear(month);
  return (
    <View style={styles.header}>
      <Touchable
        aria-label={t("choose_month", { month: title })}
        onPress={() => setIsChoosing(true)}
        style={styles.month}
      >
        <Text maxFontSizeMultiplier={1.3} style={styles.title} variant="heading">
          {title}
        </Text>
        <Icon color="textSecondary" name="down" size={16} />
      </Touchable>
      <IconButton icon="search" isPlain label={t("search_diary")} onPress={onSearch} />
      <IconButton
        icon="back"
        isPlain
        label={t("previous_month")}
        onPress={() => onChange(shiftMonth(month, -1))}
      />
      <IconButton
        icon="forward"
        isDisabled={month >= currentMonth}
        isPlain
        label={t("next_month")}
        onPress={() => onChange(shiftMonth(month, 1))}
      />
      {isChoosing && <MonthSheet {...props} onDismiss={() => setIsChoosing(false)} />}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: "center", flexDirection: "row", marginRight: -space[3] },
  month: {
    alignItems: "center",
    flex: 1,
    flexDirection: "row",
    gap: space[1],
    minHeight: minTouchSize,
  },
  title: { flexShrink: 1 },
});
