import type { ReactNode } from "react";

import { useAddGroupMembersMutation, useGetConversationQuery } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";

import { t } from "../translator";
import { MemberPicker } from "./member-picker";
import { reportSkippedUsers } from "./report-skipped-users";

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
