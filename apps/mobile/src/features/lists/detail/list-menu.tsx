import { router } from "expo-router";
import type { ReactNode } from "react";

import { useRemoveListCollaboratorMutation } from "@/shared/api/generated-api";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { openReport } from "@/shared/navigation/open-report";
import { useCurrentUser } from "@/shared/session/use-current-user";
import { MenuButton, type MenuAction } from "@/shared/ui/action-menu";
import { useConfirmation } from "@/shared/ui/confirmation";

import type { LocalList } from "../edits/apply-list-edits";
import { useListEdits } from "../edits/use-list-edits";
import { t } from "../translator";

type Props = { list: LocalList };

function OwnerMenu({ list }: Props): ReactNode {
  const confirmAction = useConfirmation();
  const { deleteList } = useListEdits();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("delete_title"),
      message: t("delete_message", { title: list.title }),
      confirmLabel: t("delete"),
    });
    if (!isConfirmed) return;
    deleteList(list);
    navigateBack();
  }

  const actions: MenuAction[] = [
    {
      label: t("edit_list"),
      icon: "edit",
      onPress: () => router.navigate(`/lists/${list.id}/edit`),
    },
    { label: t("delete_list"), icon: "delete", isDestructive: true, onPress: confirmDeletion },
  ];
  return <MenuButton actions={actions} title={t("list_options")} />;
}

function MemberMenu({ list }: Props): ReactNode {
  const userId = useCurrentUser().id;
  const confirmAction = useConfirmation();
  const [removeCollaborator] = useRemoveListCollaboratorMutation();

  async function confirmLeaving(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("leave_title"),
      message: t("leave_message"),
      confirmLabel: t("leave"),
    });
    if (!isConfirmed) return;
    await removeCollaborator({ id: list.id, userId }).unwrap();
    navigateBack();
  }

  const reportAction: MenuAction = {
    label: t("report_list"),
    icon: "flag",
    onPress: () => openReport("list", list.id),
  };
  const leaveAction: MenuAction = {
    label: t("leave_list"),
    icon: "signOut",
    isDestructive: true,
    onPress: confirmLeaving,
  };
  return (
    <MenuButton
      actions={list.canEdit ? [reportAction, leaveAction] : [reportAction]}
      title={t("list_options")}
    />
  );
}

export function ListMenu({ list }: Props): ReactNode {
  const isOwner = useCurrentUser().id === list.ownerId;
  return isOwner ? <OwnerMenu list={list} /> : <MemberMenu list={list} />;
}
