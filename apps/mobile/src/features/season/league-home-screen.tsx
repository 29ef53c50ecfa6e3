import { router } from "expo-router";
import type { ReactNode } from "react";

import { LeagueLobby } from "@/features/leagues/league-lobby";
import { Avatar } from "@/features/users/avatar";
import { useGetLeagueQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { formatScore } from "@/shared/i18n/format";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { Footer } from "@/shared/ui/footer";
import { IconButton } from "@/shared/ui/icon-button";
import { ListRow } from "@/shared/ui/list-row";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

export function LeagueHomeScreen(): ReactNode {
  const leagueId = useRouteId();
  const userId = useCurrentUser().id;
  const leagueQuery = useGetLeagueQuery({ id: leagueId });
  const canEditSetup =
    leagueQuery.data?.commissionerId === userId && leagueQuery.data.state === "setup";
  return (
    <Screen
      headerActions={
        canEditSetup && (
          <IconButton
            icon="settings"
            label={t("edit_setup")}
            onPress={() => router.push(`/leagues/${leagueId}/setup`)}
          />
        )
      }
      title={leagueQuery.data?.name}
    >
      <QueryView query={leagueQuery}>
        {(league) => (
          <>
            <ScrollContent onRefresh={leagueQuery.refetch}>
              {league.state === "setup" ? (
                <LeagueLobby league={league} />
              ) : (
                league.members.map(({ user, points }) => (
                  <ListRow
                    key={user.id}
                    leading={<Avatar user={user} />}
                    title={user.displayName}
                    trailing={<Text variant="figure">{formatScore(points)}</Text>}
                  />
                ))
              )}
            </ScrollContent>
            <Footer>
              <Button
                label={t("open_draft")}
                onPress={() => router.push(`/leagues/${leagueId}/draft`)}
              />
            </Footer>
          </>
        )}
      </QueryView>
    </Screen>
  );
}
