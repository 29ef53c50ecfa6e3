import type { UserSummary } from "@draftinee/contract/users";
import { useState, type ReactElement, type ReactNode } from "react";

import { UserRow } from "@/features/users/user-row";
import { UserSearchResults } from "@/features/users/user-search-results";
import { useInviteListCollaboratorMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { Button } from "@/shared/ui/button";
import { Screen } from "@/shared/ui/screen";
import { SearchField } from "@/shared/ui/search-field";
import { Toolbar } from "@/shared/ui/toolbar";

import { t } from "../translator";
import { useList } from "../use-list";

export function InviteCollaboratorScreen(): ReactNode {
  const listId = useRouteId();
  const collaborators = useList(listId).listQuery.data?.collaborators ?? [];
  const [query, setQuery] = useState("");
  const [inviteCollaborator] = useInviteListCollaboratorMutation();

  function renderUser(user: UserSummary): ReactElement {
    const isInvited = collaborators.some(({ id }) => id === user.id);
    const inviteButton = (
      <Button
        accessibilityLabel={isInvited ? undefined : t("invite_member", { name: user.displayName })}
        isCompact
        isDisabled={isInvited}
        label={t(isInvited ? "invited" : "invite")}
        onPress={() => inviteCollaborator({ id: listId, userId: user.id }).unwrap()}
        variant="secondary"
      />
    );
    return <UserRow actions={inviteButton} user={user} />;
  }

  return (
    <Screen title={t("invite_collaborators")}>
      <Toolbar>
        <SearchField label={t("search_members")} onSearch={setQuery} />
      </Toolbar>
      <UserSearchResults query={query} renderUser={renderUser} />
    </Screen>
  );
}
