import type { Notification } from "@draftinee/contract/notifications";
import { router, useIsFocused } from "expo-router";
import { useEffect, useState, type ReactNode } from "react";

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

/** Marks the inbox as read. Returns the ids that were unread at any time during this visit. */
function useNewNotificationIds(notifications: Notification[]): string[] {
  const [markNotificationsRead] = useMarkNotificationsReadMutation();
  const isFocused = useIsFocused();
  const [newIds, setNewIds] = useState<string[]>([]);
  const unreadNotifications = notifications.filter(({ isRead }) => !isRead);
  const until = unreadNotifications[0]?.createdAt;

  const addedIds = unreadNotifications.map(({ id }) => id).filter((id) => !newIds.includes(id));
  if (addedIds.length > 0) setNewIds([...newIds, ...addedIds]);

  useEffect(() => {
    if (isFocused && until) void markNotificationsRead({ body: { until } });
  }, [isFocused, markNotificationsRead, until]);

  return newIds;
}

export function NotificationsScreen(): ReactNode {
  const inboxQuery = useListNotificationsPagesInfiniteQuery({});
  const newIds = useNewNotificationIds(inboxQuery.data?.pages[0]?.items ?? []);
  return (
    <Screen
      headerActions={
        <IconButton
          icon="settings"
          label={t("settings_title")}
          onPress={() => router.navigate("/settings/notifications")}
        />
      }
      title={t("title")}
    >
      <PagedList
        keyExtractor={(notification) => notification.id}
        ListEmptyComponent={
          <EmptyState
            action={{
              label: t("find_people"),
              onPress: () => router.navigate("/search?view=members"),
            }}
            illustration="ticket"
            message={t("empty_message")}
            title={t("empty_title")}
          />
        }
        query={inboxQuery}
        renderItem={({ item }) => (
          <NotificationRow isNew={newIds.includes(item.id)} notification={item} />
        )}
      />
    </Screen>
  );
}
