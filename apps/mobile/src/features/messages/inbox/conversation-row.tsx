import type { ConversationSummary } from "@draftinee/contract/messages";
import { space } from "@draftinee/design-tokens";
import { createPreview } from "@draftinee/domain/notifications";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { useSelector } from "react-redux";

import { UnreadBadge } from "@/features/notifications/unread-badge";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Age } from "@/shared/ui/age";
import { Icon } from "@/shared/ui/icon";
import { ListRow } from "@/shared/ui/list-row";
import { Text } from "@/shared/ui/text";

import { selectHasFailedMessage, type ComposerRootState } from "../composer-slice";
import { ConversationAvatar } from "../conversation-avatar";
import { getConversationTitle } from "../format-chat";
import { t } from "../translator";

type Props = { conversation: ConversationSummary };

function formatPreview({ type, lastMessage }: ConversationSummary, viewerId: string): string {
  if (!lastMessage) return t("no_messages");
  const { sender } = lastMessage;
  const body = createPreview(lastMessage.body);
  if (sender.id === viewerId) return t("preview", { name: t("you"), body });
  return type === "dm" ? body : t("preview", { name: sender.displayName, body });
}

/** A send can fail after the user has left the conversation, so the list reports it too. */
function ConversationPreview({ conversation }: Props): ReactNode {
  const { id: viewerId } = useCurrentUser();
  const hasFailedMessage = useSelector((state: ComposerRootState) =>
    selectHasFailedMessage(state, conversation.id),
  );
  const previewColor = conversation.unreadCount > 0 ? "textPrimary" : "textSecondary";
  return (
    <Text color={hasFailedMessage ? "error" : previewColor} variant="caption">
      {hasFailedMessage ? t("preview_not_sent") : formatPreview(conversation, viewerId)}
    </Text>
  );
}

export function ConversationRow({ conversation }: Props): ReactNode {
  const { id, isMuted, lastMessage, unreadCount } = conversation;
  return (
    <ListRow
      leading={<ConversationAvatar conversation={conversation} size={48} />}
      onPress={() => router.navigate(`/conversations/${id}`)}
      subtitle={<ConversationPreview conversation={conversation} />}
      title={getConversationTitle(conversation)}
      trailing={
        <View style={styles.status}>
          {lastMessage && (
            <Text color={unreadCount > 0 ? "accent" : "textSecondary"} variant="caption">
              <Age timestamp={lastMessage.createdAt} />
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
