import type { Reply } from "@draftinee/contract/reviews";
import { space } from "@draftinee/design-tokens";
import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";

import { Byline } from "@/features/activity/byline";
import { PostMenu } from "@/features/activity/post-menu";
import { useDeleteAction } from "@/features/activity/use-delete-action";
import { useDeleteReplyMutation } from "@/shared/api/generated-api";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { useColors } from "@/shared/theme/theme";
import { Text } from "@/shared/ui/text";

import { t } from "./translator";

type Props = { reply: Reply; reviewAuthorId: string };

export function ReplyRow({ reply, reviewAuthorId }: Props): ReactNode {
  const colors = useColors();
  const [deleteReply] = useDeleteReplyMutation();
  const canDelete = [reply.userId, reviewAuthorId].includes(useCurrentUser().id);
  const deleteAction = useDeleteAction({
    label: t("delete_reply"),
    title: t("delete_reply_title"),
    message: t("delete_reply_message"),
    onDelete: () => deleteReply({ id: reply.id }).unwrap(),
  });

  return (
    <View style={[styles.row, { borderBottomColor: colors.divider }]}>
      <View style={styles.content}>
        <Byline createdAt={reply.createdAt} user={reply.user} />
        <Text selectable>{reply.body}</Text>
      </View>
      <PostMenu
        actions={canDelete ? [deleteAction] : []}
        author={reply.user}
        targetId={reply.id}
        targetType="reply"
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { borderBottomWidth: 1, flexDirection: "row", paddingBottom: space[3] },
  content: { flex: 1 },
});
