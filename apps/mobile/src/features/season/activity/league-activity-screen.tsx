import type { ReactNode } from "react";

import {
  useGetLeagueHomeQuery,
  useListLeagueActivityPagesInfiniteQuery,
} from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { t } from "../translator";
import { ActivityRow } from "./activity-row";

export function LeagueActivityScreen(): ReactNode {
  const id = useRouteId();
  const homeQuery = useGetLeagueHomeQuery({ id });
  const activityQuery = useListLeagueActivityPagesInfiniteQuery({ id });
  return (
    <Screen title={t("activity")}>
      <QueryView query={homeQuery}>
        {(home) => (
          <PagedList
            keyExtractor={(activity) => activity.id}
            ListEmptyComponent={
              <EmptyState
                illustration="projector"
                message={t("activity_empty_message")}
                title={t("activity_empty_title")}
              />
            }
            query={activityQuery}
            renderItem={({ item }) => <ActivityRow activity={item} home={home} />}
          />
        )}
      </QueryView>
    </Screen>
  );
}
