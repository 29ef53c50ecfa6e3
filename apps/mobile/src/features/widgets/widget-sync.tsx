import { skipToken } from "@reduxjs/toolkit/query";
import { useEffect, type ReactNode } from "react";
import { useSelector } from "react-redux";

import { listEntries, useRecentEntries } from "@/features/journal/use-recent-entries";
import { useGetLeagueQuery, useListLeaguesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useServices } from "@/shared/runtime/runtime";
import type { WidgetSnapshot } from "@/shared/services/widget-snapshot";
import { selectSessionStage } from "@/shared/session/session-slice";
import { useCurrentUser } from "@/shared/session/use-current-user";

import { buildWidgetSnapshot, SIGNED_OUT_SNAPSHOT } from "./build-snapshot";
import { findFeaturedLeague, type LeagueData } from "./league-content";

/** Compares by value, so that a refetch that changed nothing redraws no widget. */
function WidgetUpdate({ snapshot }: { snapshot: WidgetSnapshot }): null {
  const { updateWidgets, reportError } = useServices();
  const snapshotJson = JSON.stringify(snapshot);
  useEffect(() => {
    updateWidgets(JSON.parse(snapshotJson)).catch(reportError);
  }, [reportError, snapshotJson, updateWidgets]);
  return null;
}

function useLeagueData(): LeagueData | undefined {
  const userId = useCurrentUser().id;
  const { data, fulfilledTimeStamp = 0 } = useListLeaguesPagesInfiniteQuery({});
  const loadedAt = new Date(fulfilledTimeStamp);
  const league = findFeaturedLeague(data?.pages.flatMap((page) => page.items) ?? [], loadedAt);
  const hasStandings = league?.state === "active" || league?.state === "complete";
  const { currentData } = useGetLeagueQuery(hasStandings ? { id: league.id } : skipToken);
  return data && { league, members: currentData?.members ?? [], userId, loadedAt };
}

function MemberWidgetUpdate(): ReactNode {
  const leagueData = useLeagueData();
  const entriesQuery = useRecentEntries();
  const entries = entriesQuery.currentData && listEntries(entriesQuery);
  return <WidgetUpdate snapshot={buildWidgetSnapshot({ leagueData, entries })} />;
}

/** Keeps the home screen widgets current, and clears them whenever no member is signed in. */
export function WidgetSync(): ReactNode {
  const isMember = useSelector(selectSessionStage) === "member";
  return isMember ? <MemberWidgetUpdate /> : <WidgetUpdate snapshot={SIGNED_OUT_SNAPSHOT} />;
}
