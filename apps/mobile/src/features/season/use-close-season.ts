import { useCloseSeasonMutation } from "@/shared/api/generated-api";
import { useServices } from "@/shared/runtime/runtime";
import { useConfirmation } from "@/shared/ui/confirmation";

import { t } from "./translator";

/** Returns a function that asks for confirmation and then closes the season. */
export function useCloseSeason(leagueId: string, onClosed?: () => void): () => Promise<void> {
  const confirmAction = useConfirmation();
  const { playHaptic } = useServices();
  const [closeSeason] = useCloseSeasonMutation();

  return async () => {
    const isConfirmed = await confirmAction({
      title: t("close_title"),
      message: t("close_message"),
      confirmLabel: t("close_confirm"),
    });
    if (!isConfirmed) return;
    await closeSeason({ id: leagueId }).unwrap();
    playHaptic("success");
    onClosed?.();
  };
}
