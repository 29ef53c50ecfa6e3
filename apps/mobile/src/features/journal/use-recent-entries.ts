import type { JournalEntry } from "@draftinee/contract/journal";

import { useListJournalPagesInfiniteQuery } from "@/shared/api/generated-api";
import type { Edit } from "@/shared/outbox/edit";
import { useOfflinePages } from "@/shared/outbox/use-offline-query";
import type { PagedQuery } from "@/shared/ui/paged-list";

import { applyEntryEdits, type DiaryEntry } from "./apply-edits";

export const JOURNAL_PAGE_SIZE = 100;

export type EntriesQuery = PagedQuery<JournalEntry> & { edits: Edit[] };

/** The newest entries, which are saved on the phone. `JournalSync` keeps them current. */
export function useRecentEntries(): EntriesQuery {
  const query = useListJournalPagesInfiniteQuery(
    { limit: JOURNAL_PAGE_SIZE },
    { refetchOnMountOrArgChange: false },
  );
  return useOfflinePages("journal", query, { isPinned: true });
}

/** Returns the loaded entries with the outbox's edits applied, newest first. */
export function listEntries({ currentData, edits }: EntriesQuery): DiaryEntry[] {
  return applyEntryEdits(currentData?.pages.flatMap((page) => page.items) ?? [], edits);
}
