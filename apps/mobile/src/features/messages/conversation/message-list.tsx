import { gutter, space } from "@draftinee/design-tokens";
import { useState, type ReactNode, type Ref } from "react";
import { FlatList, StyleSheet, View } from "react-native";

import { UnreadBadge } from "@/features/notifications/unread-badge";
import { useServices } from "@/shared/runtime/runtime";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { ErrorState } from "@/shared/ui/error-state";
import { IconButton } from "@/shared/ui/icon-button";
import { loadNextPage, NextPageStatus } from "@/shared/ui/paged-list";

import { formatReadMark } from "../format-chat";
import { t } from "../translator";
import { MessageBubble } from "./message-bubble";
import { MessageMenu } from "./message-menu";
import type { MessageRow } from "./message-rows";
import type { History } from "./use-history";
import { useReadPosition } from "./use-read-position";

/** Within this many points of the latest message, the list follows new ones. */
const FOLLOW_THRESHOLD = 120;

type Props = { history: History; ref: Ref<FlatList<MessageRow>>; onJumpToLatest: () => void };

/**
 * The list is inverted: older pages are appended, which moves nothing on screen, and the latest
 * message stays in view when the keyboard opens.
 */
export function MessageList({ history, ref, onJumpToLatest }: Props): ReactNode {
  const { query, conversation, messages, rows } = history;
  const { playHaptic } = useServices();
  const { id: viewerId } = useCurrentUser();
  const [isAtLatest, setIsAtLatest] = useState(true);
  const [menuRowKey, setMenuRowKey] = useState<string>();
  const unreadCount = useReadPosition(history, isAtLatest);
  const menuRow = rows.find((row) => row.key === menuRowKey);
  const lastOwnMessage = messages.find((message) => message.senderId === viewerId);
  const readMark = lastOwnMessage && conversation && formatReadMark(lastOwnMessage, conversation);

  function openMenu(row: MessageRow): void {
    playHaptic("selection");
    setMenuRowKey(row.key);
  }

  return (
    <View style={styles.container}>
      <FlatList
        contentContainerStyle={styles.content}
        data={rows}
        inverted
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        ListFooterComponent={
          query.error && !conversation ? (
            <ErrorState error={query.error} onRetry={query.refetch} />
          ) : (
            <NextPageStatus query={query} />
          )
        }
        maintainVisibleContentPosition={{
          minIndexForVisible: 0,
          autoscrollToTopThreshold: FOLLOW_THRESHOLD,
        }}
        onEndReached={() => loadNextPage(query)}
        onScroll={({ nativeEvent }) =>
          setIsAtLatest(nativeEvent.contentOffset.y <= FOLLOW_THRESHOLD)
        }
        ref={ref}
        // Android would detach the row whose position the list maintains.
        removeClippedSubviews={false}
        renderItem={({ item }) => (
          <MessageBubble
            isGroup={conversation?.type === "group"}
            onOpenMenu={openMenu}
            readMark={item.message === lastOwnMessage ? readMark : undefined}
            row={item}
          />
        )}
      />
      {!isAtLatest && (
        <View style={styles.jumpButton}>
          <UnreadBadge count={unreadCount} />
          <IconButton icon="down" label={t("jump_to_latest")} onPress={onJumpToLatest} />
        </View>
      )}
      {menuRow && <MessageMenu onDismiss={() => setMenuRowKey(undefined)} row={menuRow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: gutter },
  jumpButton: {
    alignItems: "center",
    bottom: 0,
    gap: space[1],
    position: "absolute",
    right: gutter,
  },
});
