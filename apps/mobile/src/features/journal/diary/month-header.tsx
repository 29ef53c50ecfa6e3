import { minTouchSize, space } from "@draftinee/design-tokens";
import { useState, type ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Icon } from "@/shared/ui/icon";
import { IconButton } from "@/shared/ui/icon-button";
import { Text } from "@/shared/ui/text";
import { Touchable } from "@/shared/ui/touchable";

import { formatMonthYear } from "../format-journal";
import { shiftMonth } from "../months";
import { t } from "../translator";
import { MonthSheet } from "./month-sheet";

type Props = {
  month: string;
  currentMonth: string;
  onChange: (month: string) => void;
  onSearch: () => void;
};

export function MonthHeader({ onSearch, ...props }: Props): ReactNode {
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
