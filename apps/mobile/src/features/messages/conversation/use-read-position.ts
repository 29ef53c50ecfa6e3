import { useIsFocused } from "expo-router";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { selectIsOffline } from "@/shared/api/connectivity-slice";
import { useMarkConversationReadMutation } from "@/shared/api/generated-api";
import { useIsForeground } from "@/shared/hooks/use-is-foreground";
import { useCurrentUser } from "@/shared/session/use-current-user";

import type { History } from "./use-history";

/** Marks incoming messages as read while the user can see them. Returns the count still unread. */
export function useReadPosition({ conversation, messages }: History, isAtLatest: boolean): number {
  const { id: viewerId } = useCurrentUser();
  const [markConversationRead] = useMarkConversationReadMutation();
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();
  const isOffline = useSelector(selectIsOffline);
  const shouldMark = isAtLatest && isFocused && isForeground && !isOffline;

  const ownMember = conversation?.members.find((member) => member.userId === viewerId);
  const unreadMessages = messages.filter(
    ({ senderId, sequence }) =>
      senderId !== viewerId && sequence > (ownMember?.lastReadSequence ?? 0),
  );
  const { conversationId, sequence } = unreadMessages[0] ?? {};

  useEffect(() => {
    if (!shouldMark || !conversationId || !sequence) return;
    void markConversationRead({ id: conversationId, body: { sequence } });
  }, [conversationId, markConversationRead, sequence, shouldMark]);

  return unreadMessages.length;
}
