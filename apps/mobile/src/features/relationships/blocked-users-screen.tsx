import type { ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import {
  useListBlockedUsersPagesInfiniteQuery,
  useUnblockUserMutation,
} from "@/shared/api/generated-api";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";

import { t } from "./translator";

export function BlockedUsersScreen(): ReactNode {
  const blockedUsersQuery = useListBlockedUsersPagesInfiniteQuery({});
  const [unblockUser] = useUnblockUserMutation();
  return (
    <Screen title={t("blocked_title")}>
      <PagedList
        keyExtractor={(user) => user.id}
        ListEmptyComponent={
          <EmptyState
            illustration="seats"
            message={t("blocked_empty_message")}
            title={t("blocked_empty_title")}
          />
        }
        query={blockedUsersQuery}
        renderItem={({ item: user }) => (
          <UserRow
            actions={
              <Button
                accessibilityLabel={t("unblock_member", { name: user.displayName })}
                isCompact
                key={user.id}
                label={t("unblock")}
                onPress={() => unblockUser({ id: user.id }).unwrap()}
                variant="secondary"
              />
            }
            user={user}
          />
        )}
      />
    </Screen>
  );
}
