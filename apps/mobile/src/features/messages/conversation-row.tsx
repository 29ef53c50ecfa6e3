import type { ConversationSummary } from "@draftinee/contract/messages";
import { space } from "@draftinee/design-tokens";
import { createPreview } from "@draftinee/domain/notifications";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { UnreadBadge } from "@/features/notifications/unread-badge";
import { formatAge } from "@/shared/i18n/format-age";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Icon } from "@/shared/ui/icon";
import { ListRow } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { ConversationAvatar } from "./conversation-avatar";
import { getConversationTitle } from "./format-chat";
import { t } from "./translator";

function formatPreview({ type, lastMessage }: ConversationSummary, viewerId: string): string {
  if (!lastMessage) return t("no_messages");
  const { sender } = lastMessage;
  const body = createPreview(lastMessage.body);
  if (sender.id === viewerId) return t("preview", { name: t("you"), body });
  return type === "dm" ? body : t("preview", { name: sender.displayName, body });
}

export function ConversationRow({
  conversation,
}: {
  conversation: ConversationSummary;
}): ReactNode {
  const { id, isMuted, lastMessage, unreadCount } = conversation;
  const preview = formatPreview(conversation, useCurrentUser().id);
  return (
    <ListRow
      leading={<ConversationAvatar conversation={conversation} size={48} />}
      onPress={() => router.push(`/conversations/${id}`)}
      subtitle={unreadCount > 0 ? <Text variant="caption">{preview}</Text> : preview}
      title={getConversationTitle(conversation)}
      trailing={
        <View style={styles.status}>
          {lastMessage && (
            <Text color={unreadCount > 0 ? "accent" : "textSecondary"} variant="caption">
              {formatAge(lastMessage.createdAt)}
            </Text>
          )}
          <View style={styles.marks}>
            {isMuted && (
              <View aria-label={t("muted")} role="img">
                <Icon color="textSecondary" name="mute" size={16} />
              </View>
            )}
            <UnreadBadge count={unreadCount} />
          </View>
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  status: { alignItems: "flex-end", gap: 2 },
  marks: { alignItems: "center", flexDirection: "row", gap: space[1], minHeight: space[5] },
});
