import type { Pool, PoolPlayer } from "@draftinee/contract/pools";

import {
  useDeletePoolMutation,
  useFinalizePoolMutation,
  useLeavePoolMutation,
  useLockBallotsMutation,
  useRemovePoolPlayerMutation,
} from "@/shared/api/generated-api";
import { navigateBack } from "@/shared/navigation/navigate-back";
import { useConfirmation } from "@/shared/ui/confirmation";

import { getBallotProgress, getCeremonyProgress } from "./pool-selectors";
import { t } from "./translator";

type PoolActions = {
  lockBallots: () => Promise<void>;
  finalizePool: () => Promise<void>;
  deletePool: () => Promise<void>;
  leavePool: () => Promise<void>;
  removePlayer: (player: PoolPlayer) => Promise<void>;
};

/** The actions that cannot be undone. Each asks for confirmation first. */
export function usePoolActions(pool: Pool): PoolActions {
  const { id } = pool;
  const confirmAction = useConfirmation();
  const [lockBallots] = useLockBallotsMutation();
  const [finalizePool] = useFinalizePoolMutation();
  const [deletePool] = useDeletePoolMutation();
  const [leavePool] = useLeavePoolMutation();
  const [removePlayer] = useRemovePoolPlayerMutation();

  async function runIfConfirmed(
    kind: "lock" | "finalize" | "delete" | "leave" | "remove",
    action: () => Promise<unknown>,
    values?: Record<string, string | number>,
  ): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t(`${kind}_title`, values),
      message: t(`${kind}_message`, values),
      confirmLabel: t(`${kind}_confirm`),
    });
    if (isConfirmed) await action();
  }

  return {
    lockBallots: () =>
      runIfConfirmed("lock", () => lockBallots({ id }).unwrap(), getBallotProgress(pool)),
    finalizePool: () =>
      runIfConfirmed("finalize", () => finalizePool({ id }).unwrap(), getCeremonyProgress(pool)),
    deletePool: () =>
      runIfConfirmed("delete", () => deletePool({ id }).unwrap().then(navigateBack)),
    leavePool: () => runIfConfirmed("leave", () => leavePool({ id }).unwrap().then(navigateBack)),
    removePlayer: ({ userId, user }) =>
      runIfConfirmed("remove", () => removePlayer({ id, userId }).unwrap(), {
        name: user.displayName,
      }),
  };
}
