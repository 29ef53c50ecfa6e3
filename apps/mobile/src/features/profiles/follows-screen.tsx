import type { FollowableUser } from "@draftinee/contract/relationships";
import { router } from "expo-router";
import type { ReactNode } from "react";

import { FollowableUserRow } from "@/features/relationships/followable-user-row";
import {
  useListFollowersPagesInfiniteQuery,
  useListFollowingPagesInfiniteQuery,
} from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList, type PagedQuery } from "@/shared/ui/paged-list";

import { MemberViewsScreen } from "./member-views-screen";
import { t } from "./translator";

function FollowList({
  query,
  emptyTitle,
}: {
  query: PagedQuery<FollowableUser>;
  emptyTitle: string;
}): ReactNode {
  return (
    <PagedList
      keyExtractor={(user) => user.id}
      ListEmptyComponent={
        <EmptyState
          action={{
            label: t("find_members"),
            onPress: () => router.navigate("/search?view=members"),
          }}
          illustration="seats"
          message={t("follows_empty_message")}
          title={emptyTitle}
        />
      }
      query={query}
      renderItem={({ item }) => <FollowableUserRow user={item} />}
    />
  );
}

function FollowerList({ userId }: { userId: string }): ReactNode {
  const query = useListFollowersPagesInfiniteQuery({ id: userId });
  return <FollowList emptyTitle={t("followers_empty")} query={query} />;
}

function FollowingList({ userId }: { userId: string }): ReactNode {
  const query = useListFollowingPagesInfiniteQuery({ id: userId });
  return <FollowList emptyTitle={t("following_empty")} query={query} />;
}

export function FollowsScreen(): ReactNode {
  return (
    <MemberViewsScreen
      views={[
        { value: "followers", label: t("followers"), List: FollowerList },
        { value: "following", label: t("following"), List: FollowingList },
      ]}
    />
  );
}
