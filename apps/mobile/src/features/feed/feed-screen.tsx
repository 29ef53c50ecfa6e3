import type { FollowSuggestion } from "@draftinee/contract/feed";
import { router } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";

import { isRefusal } from "@/shared/api/api-error";
import { useGetFeedPagesInfiniteQuery, useGetPendingActionQuery } from "@/shared/api/generated-api";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import { EmptyState } from "@/shared/ui/empty-state";
import { NextPageStatus, PagedList } from "@/shared/ui/paged-list";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { TabScreen } from "@/shared/ui/tab-screen";

import { FeedItemRow } from "./feed-item-row";
import { FollowSuggestions } from "./follow-suggestions";
import { PendingActionCard } from "./pending-action-card";
import { t } from "./translator";

type IntroductionProps = { hasItems: boolean; onShowFeed: () => void };

function FeedIntroduction({ hasItems, onShowFeed }: IntroductionProps): ReactNode {
  const action = hasItems
    ? { label: t("show_feed"), onPress: onShowFeed }
    : { label: t("find_members"), onPress: () => router.navigate("/search?view=members") };
  return (
    <EmptyState
      action={action}
      illustration="seats"
      message={t("empty_message")}
      title={t(hasItems ? "ready_title" : "empty_title")}
    />
  );
}

export function FeedScreen(): ReactNode {
  const feedQuery = useOfflinePages("feed", useGetFeedPagesInfiniteQuery({}));
  // A query of its own, so that a change in a league or a pool does not reorder the feed.
  const pendingActionQuery = useGetPendingActionQuery();
  // The first follow can fill the feed. The suggestions stay until the user has finished with them.
  const [retainedSuggestions, setRetainedSuggestions] = useState<FollowSuggestion[]>();

  // The server refuses a next page once its snapshot has expired; a refetch starts a new one.
  const { error, isFetchNextPageError, refetch } = feedQuery;
  const isSnapshotExpired = isFetchNextPageError && isRefusal(error);
  useEffect(() => {
    if (isSnapshotExpired) void refetch();
  }, [isSnapshotExpired, refetch]);

  function refreshFeed(): Promise<unknown> {
    setRetainedSuggestions(undefined);
    return Promise.all([refetch(), pendingActionQuery.refetch()]);
  }

  const { items, suggestions = [] } = feedQuery.data?.pages[0] ?? {};
  const isEmpty = items?.length === 0;
  const pendingAction = pendingActionQuery.data?.pendingAction;
  const pendingActionCard = pendingAction && <PendingActionCard action={pendingAction} />;

  return (
    <TabScreen title={t("title")}>
      {isEmpty || retainedSuggestions ? (
        <ScrollContent onRefresh={refreshFeed}>
          {pendingActionCard}
          <FeedIntroduction
            hasItems={!isEmpty}
            onShowFeed={() => setRetainedSuggestions(undefined)}
          />
          <FollowSuggestions
            onToggleFollow={() => setRetainedSuggestions(retainedSuggestions ?? suggestions)}
            suggestions={retainedSuggestions ?? suggestions}
          />
        </ScrollContent>
      ) : (
        <PagedList
          getItemType={(item) => item.verb}
          keyExtractor={(item) => item.id}
          ListFooterComponent={
            <>
              <NextPageStatus query={feedQuery} />
              <FollowSuggestions suggestions={suggestions} />
            </>
          }
          ListHeaderComponent={pendingActionCard}
          onRefresh={refreshFeed}
          query={feedQuery}
          renderItem={({ item }) => <FeedItemRow item={item} />}
        />
      )}
    </TabScreen>
  );
}
