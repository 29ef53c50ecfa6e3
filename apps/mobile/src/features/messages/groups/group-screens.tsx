import type { Conversation } from "@draftinee/contract/messages";
import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import {
  useAddGroupMembersMutation,
  useCreateConversationMutation,
  useGetConversationQuery,
  useRenameGroupMutation,
} from "@/shared/api/generated-api";
import { useClientId } from "@/shared/hooks/use-client-id";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { showToast } from "@/shared/ui/toast";

import { t } from "../translator";
import { GroupTitleForm } from "./group-title-form";
import { MemberPicker } from "./member-picker";

/** The server skips the users whom the caller may not message. */
function reportSkippedUsers(group: Conversation, requestedIds: string[]): void {
  if (requestedIds.some((id) => !group.memberIds.includes(id))) showToast(t("some_not_added"));
}

export function NewGroupScreen(): ReactNode {
  const { id: viewerId } = useCurrentUser();
  return (
    <Screen title={t("new_group")}>
      <MemberPicker
        memberIds={[viewerId]}
        onSubmit={(userIds) =>
          router.navigate(`/conversations/name-group?userIds=${userIds.join(",")}`)
        }
        submitLabel={t("continue")}
      />
    </Screen>
  );
}

export function NameGroupScreen(): ReactNode {
  const id = useClientId();
  const memberIds = useLocalSearchParams<{ userIds?: string }>().userIds?.split(",") ?? [];
  const [createConversation] = useCreateConversationMutation();

  async function createGroup(title: string): Promise<void> {
    const group = await createConversation({
      body: { id, type: "group", title, memberIds },
    }).unwrap();
    reportSkippedUsers(group, memberIds);
  }

  function openGroup(): void {
    router.dismissTo("/messages");
    router.navigate(`/conversations/${id}`);
  }

  return (
    <GroupTitleForm
      initialTitle=""
      onSaved={openGroup}
      saveTitle={createGroup}
      screenTitle={t("new_group")}
      submitLabel={t("create_group")}
    />
  );
}

export function RenameGroupScreen(): ReactNode {
  const { id, title = "" } = useLocalSearchParams<{ id: string; title?: string }>();
  const [renameGroup] = useRenameGroupMutation();
  return (
    <GroupTitleForm
      initialTitle={title}
      onSaved={navigateBack}
      saveTitle={(newTitle) => renameGroup({ id, body: { title: newTitle } }).unwrap()}
      screenTitle={t("rename_group")}
      submitLabel={t("save")}
    />
  );
}

export function AddMembersScreen(): ReactNode {
  const id = useRouteId();
  const groupQuery = useGetConversationQuery({ id });
  const [addGroupMembers] = useAddGroupMembersMutation();

  async function addMembers(memberIds: string[]): Promise<void> {
    reportSkippedUsers(await addGroupMembers({ id, body: { memberIds } }).unwrap(), memberIds);
    navigateBack();
  }

  return (
    <Screen title={t("add_people")}>
      <QueryView query={groupQuery}>
        {({ memberIds }) => (
          <MemberPicker
            memberIds={memberIds}
            onSubmit={addMembers}
            submitLabel={t("add_to_group")}
          />
        )}
      </QueryView>
    </Screen>
  );
}
