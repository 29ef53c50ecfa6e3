import { outboxSlice } from "@/shared/outbox/outbox-slice";
import { snapshotsSlice } from "@/shared/outbox/snapshots-slice";
import { useOutboxSender } from "@/shared/outbox/use-outbox-sender";
import type { Feature } from "@/shared/runtime/feature";

import { useRecentEntries } from "./use-recent-entries";

/** Sends the outbox, and keeps the recent entries on the phone even if Journal is never opened. */
function JournalSync(): null {
  useOutboxSender();
  useRecentEntries();
  return null;
}

export const journalFeature: Feature = {
  name: "journal",
  persistedSlices: [
    { slice: outboxSlice, version: 1, transientKeys: ["isSending", "failureCount"] },
    { slice: snapshotsSlice, version: 1 },
  ],
  SessionEffect: JournalSync,
};
