import type { Conversation, Message } from "@draftinee/contract/messages";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useListMessagesPagesInfiniteQuery } from "@/shared/api/generated-api";
import { listPageItems } from "@/shared/api/list-page-items";
import { useRuntime } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import type { PagedQuery } from "@/shared/ui/paged-list";

import { selectUnsentMessages, unsentMessageRemoved } from "../composer-slice";
import { trimCachedHistory } from "../history-cache";
import { buildMessageRows, type MessageRow } from "./message-rows";

export type History = {
  query: PagedQuery<Message>;
  /** Undefined until the first page has loaded. */
  conversation: Conversation | undefined;
  /** The confirmed messages, newest first. */
  messages: Message[];
  rows: MessageRow[];
};

/** Loads a conversation's messages, and merges the user's unsent ones into them. */
export function useHistory(conversationId: string): History {
  const { store } = useRuntime();
  const viewer = useCurrentUser();
  const query = useListMessagesPagesInfiniteQuery({ id: conversationId });
  const messages = listPageItems(query.data);
  const unsentMessages = useSelector(selectUnsentMessages).filter(
    (message) => message.conversationId === conversationId,
  );

  // A message whose response was lost turns up in the history.
  const deliveredClientId = unsentMessages.find(({ clientId }) =>
    messages.some((message) => message.senderId === viewer.id && message.clientId === clientId),
  )?.clientId;
  useEffect(() => {
    if (deliveredClientId) store.dispatch(unsentMessageRemoved(deliveredClientId));
  }, [deliveredClientId, store]);

  useEffect(() => () => trimCachedHistory(store, conversationId), [conversationId, store]);

  return {
    query,
    conversation: query.data?.pages[0]?.conversation,
    messages,
    rows: buildMessageRows(messages, unsentMessages, viewer),
  };
}
