import { router, useIsFocused } from "expo-router";
import { useEffect, type ReactNode } from "react";

import {
  useListNotificationsPagesInfiniteQuery,
  useMarkNotificationsReadMutation,
} from "@/shared/api/generated-api";
import { EmptyState } from "@/shared/ui/empty-state";
import { IconButton } from "@/shared/ui/icon-button";
import { PagedList } from "@/shared/ui/paged-list";
import { Screen } from "@/shared/ui/screen";

import { NotificationRow } from "./notification-row";
import { t } from "./translator";

export function NotificationsScreen(): ReactNode {
  const inboxQuery = useListNotificationsPagesInfiniteQuery(
    {},
    { refetchOnMountOrArgChange: true },
  );
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const newestUnreadAt = inboxQuery.data?.pages[0]?.items.find(({ isRead }) => !isRead)?.createdAt;

  useEffect(() => {
    if (isFocused && newestUnreadAt)
      void markNotificationsRead({ body: { until: newestUnreadAt } });
  }, [isFocused, markNotificationsRead, newestUnreadAt]);

  return (
    <Screen
      headerActions={
        <IconButton
          icon="settings"
          label={t("settings_title")}
          onPress={() => router.push("/settings/notifications")}
        />
      }
      title={t("title")}
    >
      <PagedList
        keyExtractor={(notification) => notification.id}
        ListEmptyComponent={
          <EmptyState
            action={{ label: t("find_people"), onPress: () => router.push("/search?view=members") }}
            illustration="ticket"
            message={t("empty_message")}
            title={t("empty_title")}
          />
        }
        query={inboxQuery}
        renderItem={({ item }) => <NotificationRow notification={item} />}
      />
    </Screen>
  );
}
