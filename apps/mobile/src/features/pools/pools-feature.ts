import type { Feature } from "@/shared/runtime/feature";

import { ballotSlice } from "./ballot/ballot-slice";
import { useBallotSender } from "./ballot/use-ballot-sender";
import { useLockReminders } from "./ballot/use-lock-reminders";

function PoolsSync(): null {
  useBallotSender();
  useLockReminders();
  return null;
}

export const poolsFeature: Feature = {
  name: "pools",
  persistedSlices: [{ slice: ballotSlice, version: 1, transientKeys: ["hasSaveFailed"] }],
  SessionEffect: PoolsSync,
};
