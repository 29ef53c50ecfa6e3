import { router } from "expo-router";
import type { ReactNode } from "react";

import { useListConversationsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import { EmptyState } from "@/shared/ui/empty-state";
import { FloatingAddButton, floatingButtonListStyle } from "@/shared/ui/floating-add-button";
import { PagedList } from "@/shared/ui/paged-list";
import { TabScreen } from "@/shared/ui/tab-screen";

import { t } from "../translator";
import { ConversationRow } from "./conversation-row";

function openNewMessage(): void {
  router.navigate("/conversations/new");
}

export function MessagesScreen(): ReactNode {
  // The saved list leads to a conversation's unsent messages after an offline restart.
  const conversationsQuery = useOfflinePages(
    "conversations",
    useListConversationsPagesInfiniteQuery({}),
  );
  return (
    <TabScreen title={t("title")}>
      <PagedList
        contentContainerStyle={floatingButtonListStyle}
        keyExtractor={(conversation) => conversation.id}
        ListEmptyComponent={
          <EmptyState
            action={{ label: t("start_chat"), onPress: openNewMessage }}
            illustration="speech"
            message={t("empty_message")}
            title={t("empty_title")}
          />
        }
        query={conversationsQuery}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
      />
      <FloatingAddButton label={t("new_message")} onPress={openNewMessage} />
    </TabScreen>
  );
}
