import { space } from "@draftinee/design-tokens";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { useListConversationsPagesInfiniteQuery } from "@/shared/api/generated-api";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import { Button } from "@/shared/ui/button";
import { EmptyState } from "@/shared/ui/empty-state";
import { PagedList } from "@/shared/ui/paged-list";
import { TabScreen } from "@/shared/ui/tab-screen";
import { Toolbar } from "@/shared/ui/toolbar";

import { ConversationRow } from "./conversation-row";
import { t } from "./translator";

export function MessagesScreen(): ReactNode {
  // The saved list leads to a conversation's unsent messages after an offline restart.
  const conversationsQuery = useOfflinePages(
    "conversations",
    useListConversationsPagesInfiniteQuery({}),
  );
  return (
    <TabScreen title={t("title")}>
      <PagedList
        keyExtractor={(conversation) => conversation.id}
        ListEmptyComponent={
          <EmptyState illustration="speech" message={t("empty_message")} title={t("empty_title")} />
        }
        query={conversationsQuery}
        renderItem={({ item }) => <ConversationRow conversation={item} />}
      />
      <View style={styles.actions}>
        <Toolbar>
          <Button
            icon="edit"
            label={t("new_message")}
            onPress={() => router.push("/conversations/new")}
          />
        </Toolbar>
      </View>
    </TabScreen>
  );
}

const styles = StyleSheet.create({
  actions: { marginTop: "auto", paddingBottom: space[1], paddingTop: space[2] },
});
