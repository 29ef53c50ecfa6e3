import type { Picks, Pool } from "@draftinee/contract/pools";
import { randomUUID } from "expo-crypto";
import { useSelector } from "react-redux";

import { useRuntime } from "@/shared/runtime/runtime";

import {
  nomineePicked,
  saveRetried,
  selectHasSaveFailed,
  selectUnsavedPicks,
} from "./ballot-slice";

export type EditableBallot = {
  picks: Picks;
  saveStatus: "saved" | "saving" | "failed";
  pickNominee: (categoryId: string, nomineeId: string) => void;
  retrySave: () => void;
};

/** The user's saved ballot, with their unsaved picks applied to it. */
export function useBallot({ id: poolId, ballot }: Pool): EditableBallot {
  const { store, services } = useRuntime();
  const unsavedEntries = useSelector(selectUnsavedPicks)
    .filter((pick) => pick.poolId === poolId)
    .map((pick) => [pick.categoryId, pick.nomineeId]);
  const pendingStatus = useSelector(selectHasSaveFailed) ? "failed" : "saving";

  return {
    picks: { ...ballot.picks, ...Object.fromEntries(unsavedEntries) },
    saveStatus: unsavedEntries.length > 0 ? pendingStatus : "saved",
    pickNominee: (categoryId, nomineeId) => {
      services.playHaptic("selection");
      store.dispatch(nomineePicked({ id: randomUUID(), poolId, categoryId, nomineeId }));
    },
    retrySave: () => store.dispatch(saveRetried()),
  };
}
