import type { SeasonWindow } from "@draftinee/contract/leagues";
import { addMonths } from "date-fns/addMonths";

import { formatIsoDate } from "@/shared/i18n/format";

import { t } from "./translator";

const SHORT_SEASON_MONTHS = 6;

type SeasonPreset = SeasonWindow & { label: string };

export function getYearWindow(year: number): SeasonWindow {
  return { windowStart: `${year}-01-01`, windowEnd: `${year}-12-31` };
}

export function listSeasonPresets(today: Date): SeasonPreset[] {
  const currentYear = today.getFullYear();
  const yearPresets = [currentYear - 1, currentYear, currentYear + 1].map((year) => ({
    label: t("preset_year", { year }),
    ...getYearWindow(year),
  }));
  const shortPreset = {
    label: t("preset_next_months", { count: SHORT_SEASON_MONTHS }),
    windowStart: formatIsoDate(today),
    windowEnd: formatIsoDate(addMonths(today, SHORT_SEASON_MONTHS)),
  };
  return [...yearPresets, shortPreset];
}
