import type { League, LeagueSetup } from "@draftinee/contract/leagues";
import { getNextSeasonSchedule } from "@draftinee/domain/season";
import { startOfHour } from "date-fns/startOfHour";
import { router } from "expo-router";
import { useState, type ReactNode } from "react";

import { LeagueSetupForm } from "@/features/leagues/league-setup-form";
import { useGetLeagueHomeQuery, useStartNextSeasonMutation } from "@/shared/api/generated-api";
import { useClientId } from "@/shared/hooks/use-client-id";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { QueryStatusScreen } from "@/shared/ui/query-status-screen";

import { t } from "./translator";

function buildNextSetup(league: League): LeagueSetup {
  return { ...league, ...getNextSeasonSchedule(league, startOfHour(new Date()).getTime()) };
}

function NextSeasonForm({ league }: { league: League }): ReactNode {
  const nextLeagueId = useClientId();
  const [initialSetup] = useState(() => buildNextSetup(league));
  const [startNextSeason] = useStartNextSeasonMutation();
  return (
    <LeagueSetupForm
      initialSetup={initialSetup}
      onSaved={() => router.replace(`/leagues/${nextLeagueId}`)}
      saveSetup={(setup) =>
        startNextSeason({ id: league.id, body: { ...setup, id: nextLeagueId } }).unwrap()
      }
      submitLabel={t("next_season_submit")}
      title={t("next_season_title")}
    />
  );
}

export function NextSeasonScreen(): ReactNode {
  const homeQuery = useGetLeagueHomeQuery({ id: useRouteId() });
  if (homeQuery.data) return <NextSeasonForm league={homeQuery.data.league} />;
  return <QueryStatusScreen query={homeQuery} title={t("next_season_title")} />;
}
