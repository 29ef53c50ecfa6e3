import type { FollowableUser } from "@draftinee/contract/relationships";
import type { ReactElement, ReactNode } from "react";

import { useSearchUsersPagesInfiniteQuery } from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";

import { t } from "./translator";

type Props = { query: string; renderUser: (user: FollowableUser) => ReactElement };

/** An empty `query` lists the members whom the user follows, then the newest members. */
export function UserSearchResults({ query, renderUser }: Props): ReactNode {
  const usersQuery = useSearchUsersPagesInfiniteQuery({ query });
  return (
    <PagedList
      key={query}
      keyExtractor={(user) => user.id}
      ListEmptyComponent={
        <EmptyState
          illustration="search"
          message={t("no_match_message")}
          title={t("no_match_title")}
        />
      }
      query={usersQuery}
      renderItem={({ item }) => renderUser(item)}
    />
  );
}
