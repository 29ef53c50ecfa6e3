import type { UserSummary } from "@draftinee/contract/users";
import { router } from "expo-router";
import type { ReactNode } from "react";
import { View } from "react-native";

import { UserRow } from "@/features/users/user-row";
import { useRemoveListCollaboratorMutation } from "@/shared/api/generated-api";
import { useRouteId } from "@/shared/hooks/use-route-id";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { Button } from "@/shared/ui/button";
import { useConfirmation } from "@/shared/ui/confirmation";
import { Footer } from "@/shared/ui/footer";
import { IconButton } from "@/shared/ui/icon-button";
import { QueryView } from "@/shared/ui/query-view";
import { Screen } from "@/shared/ui/screen";
import { ScrollContent } from "@/shared/ui/scroll-content";

import { t } from "../translator";
import { useList } from "../use-list";

function RemoveButton({ listId, user }: { listId: string; user: UserSummary }): ReactNode {
  const name = user.displayName;
  const confirmAction = useConfirmation();
  const [removeCollaborator] = useRemoveListCollaboratorMutation();

  async function confirmRemoval(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("remove_collaborator_title", { name }),
      message: t("remove_collaborator_message"),
      confirmLabel: t("remove"),
    });
    if (isConfirmed) await removeCollaborator({ id: listId, userId: user.id }).unwrap();
  }

  return (
    <IconButton
      color="textSecondary"
      icon="personRemove"
      isPlain
      label={t("remove_collaborator", { name })}
      onPress={confirmRemoval}
    />
  );
}

export function CollaboratorsScreen(): ReactNode {
  const listId = useRouteId();
  const { listQuery } = useList(listId);
  const isOwner = useCurrentUser().id === listQuery.data?.ownerId;
  return (
    <Screen title={t("collaborators")}>
      <QueryView query={listQuery}>
        {({ owner, collaborators }) => (
          <ScrollContent onRefresh={listQuery.refetch}>
            <View>
              <UserRow subtitle={t("owner")} user={owner} />
              {collaborators.map((user) => (
                <UserRow
                  actions={isOwner && <RemoveButton listId={listId} user={user} />}
                  key={user.id}
                  user={user}
                />
              ))}
            </View>
          </ScrollContent>
        )}
      </QueryView>
      {isOwner && (
        <Footer>
          <Button
            label={t("invite_collaborators")}
            onPress={() => router.navigate(`/lists/${listId}/invite`)}
          />
        </Footer>
      )}
    </Screen>
  );
}
