import { useListConversationsPagesInfiniteQuery } from "@/shared/api/generated-api";

/** Reads the Messages tab's list, in which a new message moves its conversation to the top. */
export function useUnreadMessageCount(conversationId: string): number {
  const conversations = useListConversationsPagesInfiniteQuery({}).data?.pages.flatMap(
    (page) => page.items,
  );
  return conversations?.find(({ id }) => id === conversationId)?.unreadCount ?? 0;
}
