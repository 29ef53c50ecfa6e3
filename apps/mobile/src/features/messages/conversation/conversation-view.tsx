import { useRef, type ReactNode } from "react";
import { StyleSheet, View, type FlatList } from "react-native";

import { isRefusal } from "@/shared/api/api-error";
import { EmptyState } from "@/shared/ui/empty-state";
import { ErrorState } from "@/shared/ui/error-state";
import { Footer } from "@/shared/ui/footer";
import { QueryView } from "@/shared/ui/query-view";
import { ScrollContent } from "@/shared/ui/scroll-content";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";
import { Composer } from "./composer";
import { MessageList } from "./message-list";
import type { MessageRow } from "./message-rows";
import { TypingStatus } from "./typing-status";
import { useHistory } from "./use-history";

/** Fills its parent inside a `Screen`. The composer works even when the history cannot load. */
export function ConversationView({ conversationId }: { conversationId: string }): ReactNode {
  const history = useHistory(conversationId);
  const { query, conversation, rows } = history;
  const listRef = useRef<FlatList<MessageRow>>(null);

  function scrollToLatest(): void {
    listRef.current?.scrollToOffset({ offset: 0, animated: false });
  }

  if (isRefusal(query.error)) return <ErrorState error={query.error} onRetry={query.refetch} />;
  return (
    <View style={styles.fill}>
      <View style={styles.fill}>
        {rows.length > 0 ? (
          <MessageList history={history} onJumpToLatest={scrollToLatest} ref={listRef} />
        ) : (
          <QueryView query={query}>
            {() => (
              <ScrollContent>
                <EmptyState
                  illustration="speech"
                  message={t("no_messages_hint")}
                  title={t("no_messages")}
                />
              </ScrollContent>
            )}
          </QueryView>
        )}
      </View>
      <TypingStatus conversationId={conversationId} members={conversation?.members ?? []} />
      {conversation?.canSend === false ? (
        <Footer>
          <Text align="center" color="textSecondary">
            {t("cannot_send")}
          </Text>
        </Footer>
      ) : (
        <Composer conversationId={conversationId} onSubmit={scrollToLatest} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
