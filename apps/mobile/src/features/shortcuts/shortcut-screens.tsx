import type { LeagueSummary } from "@draftinee/contract/leagues";
import { Redirect, router } from "expo-router";
import type { ReactNode } from "react";

import { useListLeaguesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";

import { findDraftLeague, findStandingsLeague } from "./find-league";
import { t } from "./translator";

type Props = {
  name: "standings" | "draft";
  findLeague: (leagues: LeagueSummary[]) => LeagueSummary | undefined;
  buildPath: (leagueId: string) => string;
};

/** A shortcut names no league, so this screen chooses one and redirects to it. */
function LeagueShortcutScreen({ name, findLeague, buildPath }: Props): ReactNode {
  const query = useListLeaguesPagesInfiniteQuery({});
  return (
    <Screen title={t(`${name}_title`)}>
      <QueryView query={query}>
        {({ pages }) => {
          const league = findLeague(pages.flatMap((page) => page.items));
          if (league) return <Redirect href={buildPath(league.id)} />;
          return (
            <ScrollContent>
              <EmptyState
                action={{ label: t("open_leagues"), onPress: () => router.dismissTo("/leagues") }}
                illustration="trophy"
                message={t(`${name}_empty_message`)}
                title={t(`${name}_empty_title`)}
              />
            </ScrollContent>
          );
        }}
      </QueryView>
    </Screen>
  );
}

export function StandingsShortcutScreen(): ReactNode {
  return (
    <LeagueShortcutScreen
      buildPath={(leagueId) => `/leagues/${leagueId}`}
      findLeague={findStandingsLeague}
      name="standings"
    />
  );
}

export function DraftShortcutScreen(): ReactNode {
  return (
    <LeagueShortcutScreen
      buildPath={(leagueId) => `/leagues/${leagueId}/draft`}
      findLeague={findDraftLeague}
      name="draft"
    />
  );
}
