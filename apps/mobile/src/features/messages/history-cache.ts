import type { Message, MessagePage } from "@draftinee/contract/messages";

import { api } from "@/shared/api/generated-api";
import type { AppStore } from "@/shared/runtime/store";

/** A load in progress overwrites the cache, so the idempotent `updatePages` runs again after it. */
function updateHistory(
  store: AppStore,
  id: string,
  updatePages: (pages: MessagePage[]) => void,
): void {
  const selectEntry = api.endpoints.listMessagesPages.select({ id });
  function applyUpdate(): void {
    store.dispatch(
      api.util.updateQueryData("listMessagesPages", { id }, ({ pages }) => updatePages(pages)),
    );
  }

  applyUpdate();
  if (!selectEntry(store.getState()).isLoading) return;
  const unsubscribe = store.subscribe(() => {
    if (selectEntry(store.getState()).isLoading) return;
    unsubscribe();
    applyUpdate();
  });
}

/** A response and a socket event can arrive in either order, and can carry the same message. */
export function addCachedMessage(store: AppStore, message: Message): void {
  updateHistory(store, message.conversationId, (pages) => {
    if (pages.some((page) => page.items.some(({ id }) => id === message.id))) return;
    pages[0]?.items.unshift(message);
    pages[0]?.items.sort((first, second) => second.sequence - first.sequence);
  });
}

export function removeCachedMessage(
  store: AppStore,
  conversationId: string,
  messageId: string,
): void {
  updateHistory(store, conversationId, (pages) => {
    for (const page of pages) page.items = page.items.filter(({ id }) => id !== messageId);
  });
}

export function advanceCachedReadPosition(
  store: AppStore,
  {
    conversationId,
    userId,
    sequence,
  }: { conversationId: string; userId: string; sequence: number },
): void {
  updateHistory(store, conversationId, (pages) => {
    const member = pages[0]?.conversation.members.find((candidate) => candidate.userId === userId);
    if (member) member.lastReadSequence = Math.max(member.lastReadSequence, sequence);
  });
}

/** A refetch requests every cached page, so a closed conversation keeps only its newest one. */
export function trimCachedHistory(store: AppStore, id: string): void {
  store.dispatch(
    api.util.updateQueryData("listMessagesPages", { id }, ({ pages, pageParams }) => {
      pages.splice(1);
      pageParams.splice(1);
    }),
  );
}
