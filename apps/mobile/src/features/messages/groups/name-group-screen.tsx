import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";

import { useCreateConversationMutation } from "@/shared/api/generated-api";
import { useClientId } from "@/shared/hooks/use-client-id";

import { t } from "../translator";
import { GroupTitleForm } from "./group-title-form";
import { reportSkippedUsers } from "./report-skipped-users";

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
