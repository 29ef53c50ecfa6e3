import type { ReactNode } from "react";

import type { SyncState } from "@/shared/outbox/edit";
import { SyncLabel } from "@/shared/outbox/sync-label";

/** Returns a row's subtitle: `details`, or the sync state while the server lacks the row's edit. */
export function renderRowDetails(details: string, syncState: SyncState = "sent"): ReactNode {
  return syncState === "sent" ? details : <SyncLabel state={syncState} />;
}
