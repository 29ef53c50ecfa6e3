import { MAX_PAGE_SIZE } from "@draftinee/contract/common";
import type { JournalEntry } from "@draftinee/contract/journal";

import { useListJournalPagesInfiniteQuery } from "@/shared/api/generated-api";
import { listPageItems } from "@/shared/api/list-page-items";
import { useOfflinePages, type WithEdits } from "@/shared/outbox/use-offline-query";
import type { PagedQuery } from "@/shared/ui/paged-list";

import { applyEntryEdits, type LocalEntry } from "./edits/apply-edits";

export type EntriesQuery = WithEdits<PagedQuery<JournalEntry>>;

/** The newest entries, which are saved on the phone. `JournalSync` keeps them current. */
export function useRecentEntries(): EntriesQuery {
  const query = useListJournalPagesInfiniteQuery(
    { limit: MAX_PAGE_SIZE },
    { refetchOnMountOrArgChange: false },
  );
  return useOfflinePages("journal", query, { isPinned: true });
}

/** Returns the loaded entries with the outbox's edits applied, newest first. */
export function listEntries({ currentData, edits }: EntriesQuery): LocalEntry[] {
  return applyEntryEdits(listPageItems(currentData), edits);
}
