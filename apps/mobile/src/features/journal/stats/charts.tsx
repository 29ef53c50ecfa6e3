import { space, type ColorName } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useColors } from "@/shared/theme/theme";
import { ProgressBar } from "@/shared/ui/progress-bar";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

const COLUMN_HEIGHT = { min: 2, max: 88 };

type Datum = { name: string; count: number };
type ColumnChartProps = {
  title: string;
  color: ColorName;
  data: (Datum & { axisLabel: string })[];
};

function getMaxCount(data: Datum[]): number {
  return Math.max(1, ...data.map((datum) => datum.count));
}

function describeDatum({ name, count }: Datum): string {
  return t("chart_column", { name, films: t("film_count", { count }) });
}

export function ColumnChart({ title, color, data }: ColumnChartProps): ReactNode {
  const colors = useColors();
  const scale = COLUMN_HEIGHT.max / getMaxCount(data);
  return (
    <Section title={title}>
      <View style={styles.columns}>
        {data.map((datum) => (
          <View
            accessible
            aria-label={describeDatum(datum)}
            key={datum.name}
            role="img"
            style={styles.column}
          >
            <Text maxFontSizeMultiplier={1} style={styles.columnText} variant="figureSmall">
              {datum.count || ""}
            </Text>
            <View
              style={[
                styles.bar,
                {
                  backgroundColor: datum.count > 0 ? colors[color] : colors.surfaceRaised,
                  height: Math.max(COLUMN_HEIGHT.min, datum.count * scale),
                },
              ]}
            />
            <Text
              color="textSecondary"
              maxFontSizeMultiplier={1}
              style={styles.columnText}
              variant="caption"
            >
              {datum.axisLabel}
            </Text>
          </View>
        ))}
      </View>
    </Section>
  );
}

export function BarChart({ title, data }: { title: string; data: Datum[] }): ReactNode {
  if (data.length === 0) return null;
  const maxCount = getMaxCount(data);
  return (
    <Section gap={space[3]} title={title}>
      {data.map((datum) => (
        <View accessible aria-label={describeDatum(datum)} key={datum.name} role="img">
          <View style={styles.barLabels}>
            <Text numberOfLines={1} style={styles.barName}>
              {datum.name}
            </Text>
            <Text variant="figure">{datum.count}</Text>
          </View>
          <ProgressBar fraction={datum.count / maxCount} label={datum.name} />
        </View>
      ))}
    </Section>
  );
}

const styles = StyleSheet.create({
  columns: { alignItems: "flex-end", flexDirection: "row", gap: space[1] },
  column: { alignItems: "center", flex: 1, gap: space[1] },
  // Wider than a narrow column, so that a four-digit count does not wrap.
  columnText: { textAlign: "center", width: space[8] },
  bar: { alignSelf: "stretch", borderTopLeftRadius: space[1], borderTopRightRadius: space[1] },
  barLabels: { flexDirection: "row", gap: space[3], paddingBottom: space[1] },
  barName: { flex: 1 },
});
