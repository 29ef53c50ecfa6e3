import type { Feature } from "@/shared/runtime/feature";

import { useRecentEntries } from "./use-recent-entries";

/** Keeps the recent entries on the phone, even if Journal is never opened. */
function JournalSync(): null {
  useRecentEntries();
  return null;
}

export const journalFeature: Feature = { name: "journal", SessionEffect: JournalSync };
