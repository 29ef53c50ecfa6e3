import type { MenuAction } from "@/shared/ui/action-menu";
import { useConfirmation } from "@/shared/ui/confirmation";

type Options = {
  label: string;
  title: string;
  message: string;
  onDelete: () => Promise<unknown>;
};

/** Returns a menu action that calls `onDelete` after a confirmation with `title` and `message`. */
export function useDeleteAction({ label, title, message, onDelete }: Options): MenuAction {
  const confirmAction = useConfirmation();

  async function confirmDeletion(): Promise<void> {
    if (await confirmAction({ title, message, confirmLabel: label })) await onDelete();
  }

  return { label, icon: "delete", isDestructive: true, onPress: confirmDeletion };
}
