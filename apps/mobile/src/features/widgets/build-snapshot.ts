import type { LocalEntry } from "@/features/journal/edits/apply-edits";
import type { WidgetSnapshot } from "@/shared/services/widget-snapshot";

import { buildDiaryContent } from "./diary-content";
import { buildLeagueContent, type LeagueData } from "./league-content";
import { buildTextContent } from "./text-content";
import { t } from "./translator";

export const SIGNED_OUT_SNAPSHOT: Required<WidgetSnapshot> = {
  LeagueWidget: buildTextContent("/leagues", {
    label: t("league"),
    headline: t("sign_in"),
    caption: t("league_signed_out"),
  }),
  DiaryWidget: buildTextContent("/journal?view=diary", {
    label: t("diary"),
    headline: t("sign_in"),
    caption: t("diary_signed_out"),
  }),
};

type WidgetData = { leagueData?: LeagueData; entries?: LocalEntry[] };

/** Builds what the widgets show on both platforms. Data that has not loaded changes no widget. */
export function buildWidgetSnapshot({ leagueData, entries }: WidgetData): WidgetSnapshot {
  return {
    LeagueWidget: leagueData && buildLeagueContent(leagueData),
    DiaryWidget: entries && buildDiaryContent(entries),
  };
}
