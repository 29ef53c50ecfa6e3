import { router } from "expo-router";
import type { ReactNode } from "react";

import { useCountUnreadNotificationsQuery } from "@/shared/api/generated-api";

import { t } from "./translator";
import { UnreadButton } from "./unread-button";

export function BellButton(): ReactNode {
  const count = useCountUnreadNotificationsQuery().data?.unreadCount ?? 0;
  return (
    <UnreadButton
      count={count}
      icon="bell"
      label={count > 0 ? t("bell_unread", { count }) : t("title")}
      onPress={() => router.navigate("/notifications")}
    />
  );
}
