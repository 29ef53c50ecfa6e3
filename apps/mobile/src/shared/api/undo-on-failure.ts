import { showErrorToast } from "@/shared/ui/toast";

/** Reverts an optimistic cache `patch`, with a toast, if the `request` that saves it fails. */
export function undoOnFailure(
  patch: { undo: () => void },
  request: { unwrap: () => Promise<unknown> },
): void {
  request.unwrap().catch((error: unknown) => {
    patch.undo();
    showErrorToast(error);
  });
}
