import { router } from "expo-router";
import type { ReactNode } from "react";

import { useGetLeagueHomeQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { IconButton } from "@/shared/ui/icon-button";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { t } from "../translator";
import { LeagueHomeView } from "./league-home-view";

export function LeagueHomeScreen(): ReactNode {
  const leagueId = useRouteId();
  const homeQuery = useGetLeagueHomeQuery({ id: leagueId });
  return (
    <Screen
      headerActions={
        homeQuery.data && (
          <IconButton
            icon="settings"
            label={t("settings")}
            onPress={() => router.navigate(`/leagues/${leagueId}/settings`)}
          />
        )
      }
      title={homeQuery.data?.league.name}
    >
      <QueryView query={homeQuery}>
        {(home) => <LeagueHomeView home={home} onRefresh={homeQuery.refetch} />}
      </QueryView>
    </Screen>
  );
}
