import { router } from "expo-router";
import type { ReactNode } from "react";

import { useUnreadMessageCount } from "@/features/messages/inbox/use-unread-message-count";
import { UnreadButton } from "@/features/notifications/unread-button";

import { t } from "./translator";

export function ChatButton({ leagueId }: { leagueId: string }): ReactNode {
  const count = useUnreadMessageCount(leagueId);
  return (
    <UnreadButton
      count={count}
      icon="chat"
      label={t(count > 0 ? "chat_unread" : "chat", { count })}
      onPress={() => router.navigate(`/conversations/${leagueId}`)}
    />
  );
}
