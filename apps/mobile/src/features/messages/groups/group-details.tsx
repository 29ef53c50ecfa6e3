import type { Conversation } from "@draftinee/contract/messages";
import type { UserSummary } from "@draftinee/contract/users";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { UserRow } from "@/features/users/user-row";
import { useRemoveGroupMemberMutation } from "@/shared/api/generated-api";
import { openReport } from "@/shared/navigation/open-report";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { useConfirmation } from "@/shared/ui/confirmation";
import { IconButton } from "@/shared/ui/icon-button";
import { LinkRow } from "@/shared/ui/link-row";
import { Section } from "@/shared/ui/section";
import { Text } from "@/shared/ui/text";

import { t } from "../translator";

/** The controls of a group that its members manage, unlike a league's chat. */
export function GroupDetails({ group }: { group: Conversation }): ReactNode {
  const { id, title, members, ownerId } = group;
  const { id: viewerId } = useCurrentUser();
  const confirmAction = useConfirmation();
  const [removeGroupMember] = useRemoveGroupMemberMutation();

  async function removeMember(user: UserSummary): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("remove_title", { name: user.displayName }),
      message: t("remove_message"),
      confirmLabel: t("remove"),
    });
    if (isConfirmed) await removeGroupMember({ id, userId: user.id }).unwrap();
  }

  async function leaveGroup(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("leave_title"),
      message: t("leave_message"),
      confirmLabel: t("leave"),
    });
    if (!isConfirmed) return;
    await removeGroupMember({ id, userId: viewerId }).unwrap();
    router.dismissTo("/messages");
  }

  function renderMemberAction(user: UserSummary): ReactNode {
    if (user.id === ownerId) {
      return (
        <Text color="textSecondary" variant="label">
          {t("owner")}
        </Text>
      );
    }
    if (viewerId !== ownerId) return null;
    const label = t("remove_member", { name: user.displayName });
    return (
      <IconButton icon="personRemove" isPlain label={label} onPress={() => removeMember(user)} />
    );
  }

  return (
    <>
      <View>
        <LinkRow
          icon="edit"
          onPress={() =>
            router.navigate({ pathname: `/conversations/${id}/rename`, params: { title } })
          }
          title={t("rename_group")}
        />
        <LinkRow
          icon="personAdd"
          onPress={() => router.navigate(`/conversations/${id}/add`)}
          title={t("add_people")}
        />
      </View>
      <Section title={t("members", { count: members.length })}>
        {members.map(({ user }) => (
          <UserRow actions={renderMemberAction(user)} key={user.id} user={user} />
        ))}
      </Section>
      <Button label={t("leave_group")} onPress={leaveGroup} variant="destructive" />
      <Button label={t("report_group")} onPress={() => openReport("group", id)} variant="text" />
    </>
  );
}
