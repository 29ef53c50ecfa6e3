import type { UserSummary } from "@draftinee/contract/users";

import { useBlockUserMutation } from "@/shared/api/generated-api";
import type { MenuAction } from "@/shared/ui/action-menu";
import { useConfirmation } from "@/shared/ui/confirmation";

import { t } from "./translator";

/** Returns the menu action that blocks `user` after a confirmation. */
export function useBlockAction(user: Pick<UserSummary, "id" | "displayName">): MenuAction {
  const confirmAction = useConfirmation();
  const [blockUser] = useBlockUserMutation();

  async function confirmBlock(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t("block_title", { name: user.displayName }),
      message: t("block_message"),
      confirmLabel: t("block"),
    });
    if (isConfirmed) await blockUser({ id: user.id }).unwrap();
  }

  return { label: t("block"), icon: "block", isDestructive: true, onPress: confirmBlock };
}
