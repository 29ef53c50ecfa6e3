import { router } from "expo-router";
import { useEffect, type ReactNode } from "react";

import { isRefusal } from "@/shared/api/api-error";
import { useGetFeedPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { TabScreen } from "@/shared/ui/tab-screen";

import { FeedItemRow } from "./feed-item-row";
import { FollowSuggestions } from "./follow-suggestions";
import { PendingActionCard } from "./pending-action-card";
import { t } from "./translator";

function EmptyFeed(): ReactNode {
  return (
    <EmptyState
      action={{ label: t("find_members"), onPress: () => router.push("/search?view=members") }}
      illustration="seats"
      message={t("empty_message")}
      title={t("empty_title")}
    />
  );
}

export function FeedScreen(): ReactNode {
  const feedQuery = useOfflinePages("feed", useGetFeedPagesInfiniteQuery({}));
  const { pendingAction, suggestions = [] } = feedQuery.data?.pages[0] ?? {};

  // The server refuses a next page once its snapshot has expired; a refetch starts a new one.
  const { error, isFetchNextPageError, refetch } = feedQuery;
  const isSnapshotExpired = isFetchNextPageError && isRefusal(error);
  useEffect(() => {
    if (isSnapshotExpired) void refetch();
  }, [isSnapshotExpired, refetch]);

  return (
    <TabScreen title={t("title")}>
      <PagedList
        getItemType={(item) => item.verb}
        keyExtractor={(item) => item.id}
        ListEmptyComponent={EmptyFeed}
        ListHeaderComponent={pendingAction && <PendingActionCard action={pendingAction} />}
        query={feedQuery}
        renderItem={({ item }) => <FeedItemRow item={item} />}
        {...(suggestions.length > 0 && {
          ListFooterComponent: <FollowSuggestions suggestions={suggestions} />,
        })}
      />
    </TabScreen>
  );
}
