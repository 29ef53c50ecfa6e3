import { useListConversationsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { listPageItems } from "@/shared/api/list-page-items";

/** Reads the Messages tab's list, in which a new message moves its conversation to the top. */
export function useUnreadMessageCount(conversationId: string): number {
  const conversations = listPageItems(useListConversationsPagesInfiniteQuery({}).data);
  return conversations.find(({ id }) => id === conversationId)?.unreadCount ?? 0;
}
