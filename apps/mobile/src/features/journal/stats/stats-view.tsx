import { gutter, space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";
import { ScrollView, StyleSheet, View } from "react-native";

import { Button } from "@/shared/ui/button";
import { ChipGroup } from "@/shared/ui/chip-group";
import { EmptyState } from "@/shared/ui/empty-state";
import { QueryView } from "@/shared/ui/query-view";
import { ScrollContent } from "@/shared/ui/scroll-content";

import { t } from "../translator";
import { StatTotals } from "./stat-totals";
import { StatsCharts } from "./stats-charts";
import { useLoggedYears, useStats } from "./use-stats";

type Period = "all" | number;

export function StatsView(): ReactNode {
  const [period, setPeriod] = useState<Period>("all");
  const year = period === "all" ? undefined : period;
  const statsQuery = useStats(year);
  const years = useLoggedYears();
  const options: { value: Period; label: string }[] = [
    { value: "all", label: t("all_time") },
    ...years.map((value) => ({ value, label: String(value) })),
  ];

  if (period === "all" && statsQuery.data?.filmCount === 0) {
    return (
      <ScrollContent onRefresh={statsQuery.refetch}>
        <EmptyState
          action={{ label: t("log_film"), onPress: () => router.navigate("/log") }}
          illustration="projector"
          message={t("stats_empty_message")}
          title={t("stats_empty_title")}
        />
      </ScrollContent>
    );
  }
  return (
    <>
      <View>
        <ScrollView
          contentContainerStyle={styles.periods}
          horizontal
          showsHorizontalScrollIndicator={false}
        >
          <ChipGroup label={t("period")} onChange={setPeriod} options={options} value={period} />
        </ScrollView>
      </View>
      <QueryView query={statsQuery}>
        {(stats) => (
          <ScrollContent onRefresh={statsQuery.refetch}>
            <StatTotals stats={stats} />
            <StatsCharts stats={stats} year={year} />
            <Button
              icon="film"
              label={t("watched_films")}
              onPress={() => router.navigate("/watched")}
              style={styles.watchedButton}
              variant="secondary"
            />
          </ScrollContent>
        )}
      </QueryView>
    </>
  );
}

const styles = StyleSheet.create({
  periods: { paddingBottom: space[2], paddingHorizontal: gutter },
  watchedButton: { marginTop: space[3] },
});
