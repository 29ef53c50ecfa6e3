import type { JournalStats } from "@draftinee/contract/journal-stats";
import { RATING_RANGE } from "@draftinee/domain/journal";
import type { ReactNode } from "react";

import { formatMonthInitial, formatMonthYear } from "../format-journal";
import { getMonth, listTwelveMonths } from "../months";
import { t } from "../translator";
import { useToday } from "../use-today";
import { BarChart, ColumnChart } from "./charts";

const RATINGS = Array.from(
  { length: RATING_RANGE.max / RATING_RANGE.step },
  (_, index) => RATING_RANGE.min + index * RATING_RANGE.step,
);

type Props = { stats: JournalStats; year: number | undefined };

export function StatsCharts({ stats, year }: Props): ReactNode {
  const currentMonth = getMonth(useToday());
  const monthData = listTwelveMonths(year ? `${year}-12` : currentMonth).map((month) => ({
    name: formatMonthYear(month),
    axisLabel: formatMonthInitial(month),
    count: stats.months.find((item) => item.month === month)?.count ?? 0,
  }));
  const ratingData = RATINGS.map((rating) => ({
    name: t("rating_value", { rating }),
    axisLabel: String(rating),
    count: stats.ratings.find((item) => item.rating === rating)?.count ?? 0,
  }));
  const decadeData = stats.decades.map(({ decade, count }) => ({
    name: t("decade", { decade }),
    count,
  }));
  return (
    <>
      <ColumnChart
        color="accent"
        data={monthData}
        title={t(year ? "per_month" : "per_month_recent")}
      />
      {stats.ratings.length > 0 && (
        <ColumnChart color="rating" data={ratingData} title={t("ratings")} />
      )}
      <BarChart data={stats.genres} title={t("top_genres")} />
      <BarChart data={stats.directors} title={t("top_directors")} />
      <BarChart data={decadeData} title={t("top_decades")} />
    </>
  );
}
